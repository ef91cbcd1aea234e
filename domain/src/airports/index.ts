export * from './home-airport';
