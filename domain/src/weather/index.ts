export * from './weather-schemas';
