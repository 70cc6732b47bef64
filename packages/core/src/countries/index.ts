export * from './countries';
export * from './currencyNames';
