export * from './airline-table';
