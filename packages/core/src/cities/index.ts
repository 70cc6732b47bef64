export * from './searchCities';
