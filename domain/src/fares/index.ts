export * from './fare-schemas';
export * from './fare-search';
