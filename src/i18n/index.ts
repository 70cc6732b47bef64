export * from './formatter';
export * from './translator';
export * from './useFormatter';
export * from './useTranslation';
