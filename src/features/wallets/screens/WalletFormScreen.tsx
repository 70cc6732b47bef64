import { findWallet } from '@safi/core/ledger';
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useAccountData } from '@/storage';
import { WalletEditor } from '../components/editor/WalletEditor';
import { MissingWallet } from '../components/MissingWallet';

export function WalletFormScreen({ route }: ScreenProps<'WalletForm'>): ReactNode {
  const walletId = route.params?.walletId;
  const wallet = findWallet(useAccountData(), walletId);
  return walletId !== undefined && !wallet ? <MissingWallet /> : <WalletEditor key={walletId} wallet={wallet} />;
}
