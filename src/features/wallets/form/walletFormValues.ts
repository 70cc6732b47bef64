import { parseDecimal } from '@safi/core/language';
import { getCreditLimit } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import type { Draft, Wallet } from '@safi/core/records';
import { calculateAssetValue, hasInstitution, type AssetTrade } from '@safi/core/wallets';

import { parsePreviewAmount } from '@/shared';
import { isOwedBalance, isTrade, type WalletFormOutput, type WalletFormValues } from './walletFormSchema';

const DEFAULT_KARAT = 21;

type WalletBase = Pick<Wallet, 'id' | 'ledgerId' | 'openingBalanceAt'> &
  Partial<Pick<Wallet, 'type' | 'cardKind' | 'creditLimits'>>;

/** Returns the fields that represent the signed `balanceMinor` in a wallet of `type`. An unknown balance is blank. */
export function getBalanceValues(
  { type, currency, cardKind }: Pick<Wallet, 'type' | 'currency' | 'cardKind'>,
  balanceMinor: number | undefined,
): Pick<WalletFormValues, 'cardBalanceKind' | 'balance'> {
  const isHeld = balanceMinor ? balanceMinor > 0 : cardKind === 'prepaid';
  const cardBalanceKind = isHeld ? 'held' : 'owed';
  if (balanceMinor === undefined) return { cardBalanceKind, balance: '' };
  return { cardBalanceKind, balance: formatDecimal(type === 'card' ? Math.abs(balanceMinor) : balanceMinor, currency) };
}

/** Returns the values that edit `wallet`. For a new wallet, pass only its `currency` and `country`. */
export function getWalletFormDefaults(
  wallet: Partial<Wallet> & { currency: string; country: string },
): WalletFormValues {
  const { type = 'bank', currency, country, cardKind, openingBalanceMinor } = wallet;
  const limitMinor = type === 'card' ? getCreditLimit(wallet) : undefined;
  return {
    type,
    currency,
    country,
    name: wallet.name ?? '',
    institutionId: wallet.institutionId ?? '',
    last4: wallet.last4 ?? [],
    senderPatterns: wallet.senderPatterns ?? [],
    ...getBalanceValues({ type, currency, cardKind }, openingBalanceMinor),
    creditLimit: limitMinor ? formatDecimal(limitMinor, currency) : '',
    statementDay: wallet.statementDay ?? '',
    dueDay: wallet.dueDay ?? '',
    units: wallet.units ?? '',
    karat: wallet.karat ?? DEFAULT_KARAT,
    price: '',
    savedUnits: wallet.units ?? '',
    unitChange: '',
    tradeDate: '',
    tradeWalletId: '',
    tradeAmount: '',
  };
}

/** Returns the signed balance that the typed amount represents. */
export function getSignedBalance(output: Pick<WalletFormOutput, 'type' | 'cardBalanceKind' | 'balance'>): number {
  if (!output.balance) return 0;
  return isOwedBalance(output) ? -output.balance : output.balance;
}

/** Returns the signed balance for a live preview: undefined for a blank field, and 0 while the text is no amount. */
export function getPreviewBalance(values: WalletFormValues): number | undefined {
  if (values.balance.trim() === '' && values.type !== 'cash') return undefined;
  return getSignedBalance({ ...values, balance: parsePreviewAmount(values.balance, values.currency) });
}

/** Returns an asset's value for a live preview, at the typed price or else `knownPrice`. Undefined without either. */
export function getPreviewAssetValue(values: WalletFormValues, knownPrice: string | undefined): number | undefined {
  const price = parseDecimal(values.price) ?? knownPrice;
  const karat = values.type === 'gold' ? values.karat : undefined;
  const asset = { currency: values.currency, units: parseDecimal(values.units), karat };
  return price === undefined ? undefined : calculateAssetValue(asset, price);
}

/** A typed limit corrects the card's latest one. A card's limit is no overdraft, and an overdraft no limit. */
function getCreditLimits(output: WalletFormOutput, base: WalletBase): Wallet['creditLimits'] {
  const limits = output.type === base.type ? base.creditLimits : undefined;
  if (output.type !== 'card') return limits;
  if (output.creditLimit === undefined) return undefined;
  return [...(limits?.slice(0, -1) ?? []), { amountMinor: output.creditLimit, startAt: limits?.at(-1)?.startAt ?? 0 }];
}

/** Changing a card to a bank account says that it spends the user's own money. */
function getCardKind(output: WalletFormOutput, base: WalletBase): Wallet['cardKind'] {
  if (output.type === 'card') return isOwedBalance(output) ? 'credit' : 'prepaid';
  return base.type === 'card' ? 'prepaid' : base.cardKind;
}

/** Applies the form's output to `base`: an existing wallet, or the identity of a new one. */
export function buildWallet(output: WalletFormOutput, base: WalletBase): Draft<Wallet> {
  const { type, name, currency, last4, senderPatterns, units } = output;
  const isCreditCard = isOwedBalance(output);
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
    openingBalanceMinor: output.balance === undefined ? undefined : getSignedBalance(output),
    cardKind: getCardKind(output, base),
    creditLimits: getCreditLimits(output, base),
    statementDay: (isCreditCard && output.statementDay) || undefined,
    dueDay: (isCreditCard && output.dueDay) || undefined,
    karat: type === 'gold' ? output.karat : undefined,
  };
}

/** Returns undefined for a correction, and for an asset that was owned before every record. */
export function getAssetTrade(output: WalletFormOutput): AssetTrade | undefined {
  const { units, tradeDate: date, tradeWalletId: walletId, tradeAmount: amountMinor } = output;
  if (units === undefined || date === '' || !isTrade(output)) return undefined;
  return { date, payment: amountMinor === undefined ? undefined : { walletId, amountMinor } };
}
