import { createAccountStore } from '@/session';

/** Holds the name for onboarding, because Apple sends it once and the auth service does not store it. */
export const useProviderNameStore = createAccountStore<{ fullName?: string }>(() => ({}));
