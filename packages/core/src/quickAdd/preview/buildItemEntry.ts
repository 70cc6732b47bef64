import { getLocalDate, getLocalTime, type Instant } from '@safi/core/calendar';
import { resolveMoney } from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';
import type { Money } from '@safi/core/money';
import type { AccountData, Wallet } from '@safi/core/records';
import { getCountry } from '@safi/core/reference';
import type { TransactionEntry } from '@safi/core/transactions';
import { listHintedWallets } from '@safi/core/wallets';

import type { QuickAddItem } from '../parsing/parseQuickAdd';
import { selectCategory } from './selectCategory';
import { selectWallet } from './selectWallet';

export type QuickAddError = 'missingAmount' | 'invalidAmount' | 'missingWallet';

/** An unstated currency is that of the named wallet, else the ledger's. "Riyal" and "dinar" prefer a local one. */
export function getItemCurrency(data: AccountData, { amount, wallet }: QuickAddItem): string {
  const defaultCurrency = findWallet(data, wallet?.id)?.currency ?? data.ledger.currency;
  const statedCurrencies = amount?.currencies ?? [];
  const localCurrencies = [defaultCurrency, data.ledger.currency, getCountry(data.profile.country)?.currency ?? ''];
  return localCurrencies.find((code) => statedCurrencies.includes(code)) ?? statedCurrencies[0] ?? defaultCurrency;
}

function readMoney(digits: string, currency: string): Money | undefined {
  const money = resolveMoney({ digits, currencies: [currency] }, [])?.money;
  return money && money.amountMinor > 0 ? money : undefined;
}

/** A stated time that has not come yet is ignored. */
function getEntryTime(data: AccountData, item: QuickAddItem, now: Instant): Pick<TransactionEntry, 'date' | 'time'> {
  const today = getLocalDate(now, data.ledger.timeZone);
  const currentTime = getLocalTime(now, data.ledger.timeZone);
  const date = item.date?.value ?? today;
  const { time = currentTime } = item;
  return { date, time: date === today && time > currentTime ? currentTime : time };
}

function findDestinationWallet(
  data: AccountData,
  item: QuickAddItem,
  source: Wallet,
  currency: string,
): Wallet | undefined {
  const wallets = listHintedWallets(data, item.destinationWallet).filter(({ id }) => id !== source.id);
  return wallets.find((wallet) => wallet.currency === currency) ?? wallets[0];
}

/** Completes what `item` states with the user's wallets, categories and past choices. */
export function buildItemEntry(data: AccountData, item: QuickAddItem, now: Instant): TransactionEntry | QuickAddError {
  if (!item.amount) return 'missingAmount';
  const currency = getItemCurrency(data, item);
  const money = readMoney(item.amount.digits, currency);
  if (!money) return 'invalidAmount';

  const { kind, categoryId } = selectCategory(data, item);
  const direction = kind === 'income' || kind === 'refund' ? 'credit' : 'debit';
  const hint = item.wallet ?? (kind === 'transfer' ? { type: 'bank' as const } : undefined);
  const [destination, otherDestination] = listHintedWallets(data, item.destinationWallet);
  const isDestinationCertain = !otherDestination && destination?.type === item.destinationWallet?.type;
  const destinationId = isDestinationCertain ? destination?.id : undefined;
  const wallet = selectWallet(data, { hint, currency, direction, description: item.description, destinationId });
  if (!wallet) return 'missingWallet';
  return {
    ...money,
    ...getEntryTime(data, item, now),
    kind,
    categoryId,
    transferDirection: direction,
    walletId: wallet.id,
    counterpartWalletId: findDestinationWallet(data, item, wallet, currency)?.id,
    merchant: item.description || undefined,
  };
}
