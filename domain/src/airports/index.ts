export * from './airport-table';
export * from './home-airport';
