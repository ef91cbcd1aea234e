export * from './clock-city';
export * from './clock-reading';
