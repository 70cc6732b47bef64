export type SharedLedgerParamList = {
  SharedLedgers: undefined;
  JoinLedger: { code?: string } | undefined;
};

export const sharedLedgerScreens = {};
