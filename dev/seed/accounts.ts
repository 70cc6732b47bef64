const PASSWORD = 'safi-demo-1';

export const SEED_ACCOUNTS = {
  new: { userId: 'seedNew', email: 'new@example.com', password: PASSWORD },
  free: { userId: 'seedFree', email: 'free@example.com', password: PASSWORD },
  pro: { userId: 'seedPro', email: 'pro@example.com', password: PASSWORD },
} as const;

export type SeedAccountName = keyof typeof SEED_ACCOUNTS;
