import { normalizeForSearch } from '@safi/core/language';
import { findWallet, isAssetWallet } from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
import { MAX_NAME_LENGTH, type AccountData, type Draft, type Wallet } from '@safi/core/records';

import { getAccountKey, getEntryChange, type AppEntry, type AppExport } from '../appExport';
import { buildExportRecordId } from '../importIds';
import { NEW_RECORD, type ExportChoices } from './choices';

/** One account of the file and the wallet that takes its rows. */
export interface AccountMapping {
  key: string;
  name: string;
  wallet: Draft<Wallet>;
  isNew: boolean;
  rowCount: number;
  /** The balance after the last row. Absent where the file does not give the starting balance. */
  balanceMinor?: number;
  lastEntryAt: number;
}

/** The first pattern that the account's name matches gives the type of its wallet. */
const WALLET_TYPE_PATTERNS: readonly [Wallet['type'], RegExp][] = [
  [
    'mobile',
    /(?:vodafone|orange|etisalat|zain) ?cash|cash ?app|stc ?pay|paypal|m-?pesa|(?:فودافون|اورنج|اتصالات|زين) كاش/,
  ],
  ['cash', /\bcash\b|^(?:my )?wallet$|especes|نقد|كاش/],
  ['card', /card\b|visa|amex|carte|بطاق|فيزا/],
];
const PLAIN_CASH_NAME = /^(?:cash|(?:my )?wallet|especes|(?:ال)?نقد(?:يه?)?|كاش)$/;
const CREDIT_CARD_NAME = /credit|ائتمان|ايتمان/;

function findNamedWallet(data: AccountData, name: string, currency: string): Wallet | undefined {
  const nameKey = normalizeForSearch(name);
  const wallets = data.wallets.filter((wallet) => wallet.currency === currency && !isAssetWallet(wallet));
  return (
    wallets.find((wallet) => normalizeForSearch(wallet.name) === nameKey) ??
    wallets.find(({ type, archived }) => type === 'cash' && !archived && PLAIN_CASH_NAME.test(nameKey))
  );
}

function buildWallet(
  wallet: Pick<Wallet, 'id' | 'ledgerId' | 'name' | 'currency' | 'openingBalanceMinor'>,
  entries: readonly AppEntry[],
): Draft<Wallet> {
  const nameKey = normalizeForSearch(wallet.name);
  const [type = 'bank'] = WALLET_TYPE_PATTERNS.find(([, pattern]) => pattern.test(nameKey)) ?? [];
  const cardKind = CREDIT_CARD_NAME.test(nameKey) || sumBy(entries, getEntryChange) <= 0 ? 'credit' : 'prepaid';
  return {
    ...wallet,
    type,
    cardKind: type === 'card' ? cardKind : undefined,
    openingBalanceAt: entries.reduce((earliestAt, { occurredAt }) => Math.min(earliestAt, occurredAt), Infinity),
    senderPatterns: [],
    last4: [],
    archived: false,
  };
}

/** An account goes to the wallet that the user chose, else to one with its name and currency, else to a new one. */
export function mapAccounts(
  data: AccountData,
  { entries: allEntries, hasFullBalances }: AppExport,
  importId: string,
  walletIds: ExportChoices['walletIds'],
): AccountMapping[] {
  return [...groupBy(allEntries, getAccountKey)].map(([key, entries], index) => {
    const { account = '', currency = data.ledger.currency } = entries[0] ?? {};
    const name = account.slice(0, MAX_NAME_LENGTH) || currency;
    const openings = entries.filter(({ kind }) => kind === 'opening');
    const hasBalance = hasFullBalances || openings.length > 0;
    const openingBalanceMinor = hasBalance ? sumBy(openings, getEntryChange) : undefined;
    const id = buildExportRecordId(importId, `wallet${index}`);
    const chosenId = walletIds[key];
    const existingWallet =
      findWallet(data, chosenId) ??
      findWallet(data, id) ??
      (chosenId === NEW_RECORD ? undefined : findNamedWallet(data, name, currency));
    return {
      key,
      name,
      wallet:
        existingWallet ?? buildWallet({ id, ledgerId: data.ledger.id, name, currency, openingBalanceMinor }, entries),
      isNew: !existingWallet,
      rowCount: entries.length - openings.length,
      balanceMinor: hasBalance ? sumBy(entries, getEntryChange) : undefined,
      lastEntryAt: entries.reduce((latestAt, { occurredAt }) => Math.max(latestAt, occurredAt), 0),
    };
  });
}
