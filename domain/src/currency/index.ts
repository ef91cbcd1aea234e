export * from './rate-table';
