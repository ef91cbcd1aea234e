export * from './board-window';
export * from './flight-id';
export * from './flight-leg';
export * from './flight-number';
export * from './flight-schemas';
export * from './flight-search';
export * from './flight-status';
export * from './position-rules';
