export * from './apiError';
export * from './callables';
export * from './intake';
