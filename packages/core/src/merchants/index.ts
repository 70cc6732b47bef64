export * from './cleanMerchantName';
export * from './findCategoryId';
export * from './getMerchantKey';
export * from './splitIntoTokens';
