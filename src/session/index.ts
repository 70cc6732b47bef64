export { createAccountStore } from './accountStores';
export * from './useNow';
export { useSession } from './useSession';
