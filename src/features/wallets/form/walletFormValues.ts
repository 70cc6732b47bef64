import { parseDecimal } from '@safi/core/language';
import { formatDecimal } from '@safi/core/money';
import type { Draft, Wallet } from '@safi/core/records';
import { calculateAssetValue, hasInstitution } from '@safi/core/wallets';

import { parsePreviewAmount } from '@/shared';
import { isOwedBalance, type WalletFormOutput, type WalletFormValues } from './walletFormSchema';

const DEFAULT_KARAT = 21;

/** Returns the fields that stand for the signed `balanceMinor` in a wallet of `type`. */
export function getBalanceValues(
  { type, currency }: Pick<Wallet, 'type' | 'currency'>,
  balanceMinor: number,
): Pick<WalletFormValues, 'cardBalanceKind' | 'balance'> {
  const typedMinor = type === 'card' ? Math.abs(balanceMinor) : balanceMinor;
  return {
    cardBalanceKind: balanceMinor > 0 ? 'held' : 'owed',
    balance: typedMinor === 0 ? '' : formatDecimal(typedMinor, currency),
  };
}

/** Returns the values that edit `wallet`. For a new wallet, pass only its `currency` and `country`. */
export function getWalletFormDefaults(
  wallet: Partial<Wallet> & { currency: string; country: string },
): WalletFormValues {
  const { type = 'bank', currency, country, openingBalanceMinor = 0 } = wallet;
  return {
    type,
    currency,
    country,
    name: wallet.name ?? '',
    institutionId: wallet.institutionId ?? '',
    last4: wallet.last4 ?? [],
    senderPatterns: wallet.senderPatterns ?? [],
    ...getBalanceValues({ type, currency }, openingBalanceMinor),
    units: wallet.units ?? '',
    karat: wallet.karat ?? DEFAULT_KARAT,
    price: '',
  };
}

/** Returns the signed balance that the typed amount stands for. */
export function getSignedBalance(output: Pick<WalletFormOutput, 'type' | 'cardBalanceKind' | 'balance'>): number {
  if (!output.balance) return 0;
  return isOwedBalance(output) ? -output.balance : output.balance;
}

/** Returns the signed balance for a live preview: 0 while the text is not an amount. */
export function getPreviewBalance(values: WalletFormValues): number {
  return getSignedBalance({ ...values, balance: parsePreviewAmount(values.balance, values.currency) });
}

/** Returns an asset's value for a live preview, at the typed price or else `knownPrice`. Undefined without either. */
export function getPreviewAssetValue(values: WalletFormValues, knownPrice: string | undefined): number | undefined {
  const price = parseDecimal(values.price) ?? knownPrice;
  const karat = values.type === 'gold' ? values.karat : undefined;
  const asset = { currency: values.currency, units: parseDecimal(values.units), karat };
  return price === undefined ? undefined : calculateAssetValue(asset, price);
}

/** Applies the form's output to `base`: an existing wallet, or the identity of a new one. */
export function buildWallet(
  output: WalletFormOutput,
  base: Pick<Wallet, 'id' | 'ledgerId' | 'openingBalanceAt'>,
): Draft<Wallet> {
  const { type, name, currency, last4, senderPatterns, units } = output;
  return {
    archived: false,
    ...base,
    type,
    name,
    currency,
    last4,
    senderPatterns,
    units,
    country: output.country || undefined,
    institutionId: (hasInstitution(type) && output.institutionId) || undefined,
    openingBalanceMinor: getSignedBalance(output),
    karat: type === 'gold' ? output.karat : undefined,
  };
}
