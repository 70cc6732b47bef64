export { useSession } from './SessionProvider';
export * from './useNow';
