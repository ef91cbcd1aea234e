export * from './flight-form';
export * from './flight-segment';
export * from './trip-dates';
export * from './trip-schemas';
export * from './web-url';
