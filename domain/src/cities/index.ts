export * from './city-table';
export * from './clock-city';
export * from './clock-reading';
