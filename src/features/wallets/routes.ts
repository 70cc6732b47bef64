import type { RatePair } from '@safi/core/ledger';

import { RateHistoryScreen, RatesScreen } from '@/features/transactions';
import { ArchivedWalletsScreen } from './screens/ArchivedWalletsScreen';
import { WalletDetailScreen } from './screens/WalletDetailScreen';
import { WalletFormScreen } from './screens/WalletFormScreen';

export type WalletsParamList = {
  WalletDetail: { walletId: string };
  WalletForm: { walletId?: string } | undefined;
  ArchivedWallets: undefined;
  Rates: undefined;
  RateHistory: RatePair;
};

export const walletsScreens = {
  WalletDetail: WalletDetailScreen,
  WalletForm: WalletFormScreen,
  ArchivedWallets: ArchivedWalletsScreen,
  Rates: RatesScreen,
  RateHistory: RateHistoryScreen,
};
