export * from './planAdjustBalance';
export * from './planWallet';
export * from './valuation';
export * from './walletGroups';
export * from './walletHistory';
export * from './walletRestriction';
