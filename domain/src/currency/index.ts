export * from './amount-parser';
export * from './conversion';
export * from './currency-pair';
export * from './currency-table';
export * from './money-format';
export * from './rate-table';
