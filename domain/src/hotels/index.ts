export * from './hotel-schemas';
