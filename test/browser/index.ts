export * from './createAccount';
export * from './openPhone';
export * from './waitUntil';
