export * from './search-index';
export * from './search-key';
export * from './table-row';
