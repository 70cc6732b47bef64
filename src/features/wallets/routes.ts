export type WalletsParamList = {
  WalletDetail: { walletId: string };
  WalletForm: { walletId?: string } | undefined;
  Rates: undefined;
};

export const walletsScreens = {};
