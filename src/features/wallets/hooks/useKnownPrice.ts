import { findPrice, type DatedPrice } from '@safi/core/ledger';
import { getAssetPair } from '@safi/core/wallets';
import { useWatch } from 'react-hook-form';

import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import type { WalletForm } from '../form/walletFormSchema';

export interface EditedWallet {
  control: WalletForm['control'];
  /** Undefined for a new wallet. */
  walletId: string | undefined;
}

/** Returns the stored price that applies to the asset in the form. */
export function useKnownPrice({ control, walletId = '' }: EditedWallet): DatedPrice | undefined {
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  return findPrice(useAccountData(), getAssetPair({ id: walletId, type, currency }).asset, currency, useToday());
}
