export * from './createCapture';
