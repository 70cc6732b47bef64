export * from './apiError';
export * from './callables';
export * from './hashSecret';
export * from './intake';
export * from './ledgers';
export * from './omitUndefined';
