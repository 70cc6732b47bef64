export const sharedLedger = {} as const;
