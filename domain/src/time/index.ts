export * from './clock-time';
export * from './duration';
export * from './http-date';
export * from './local-date';
export * from './time-schemas';
export * from './time-zone';
