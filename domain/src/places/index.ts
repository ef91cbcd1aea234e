export * from './place-distance';
export * from './place-schema';
export * from './place-table';
