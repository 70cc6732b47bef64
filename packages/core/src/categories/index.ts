export * from './planCategory';
