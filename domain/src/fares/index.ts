export * from './fare-schemas';
export * from './fare-search';
export * from './next-flights';
