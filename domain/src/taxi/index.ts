export * from './taxi-fare';
export * from './taxi-tariff';
