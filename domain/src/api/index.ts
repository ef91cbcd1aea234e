export * from './error-response';
