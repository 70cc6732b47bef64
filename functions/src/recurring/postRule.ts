import { getLocalDate, type Instant } from '@safi/core/calendar';
import { planRulePostings, type PostingData } from '@safi/core/plans';
import {
  createMonthPartitions,
  getCollectionPath,
  isNewerRecord,
  rateSchema,
  transactionSchema,
  walletSchema,
  type CollectionName,
  type Ledger,
  type RecurringRule,
} from '@safi/core/records';

import type { Database } from '../shared/database';
import { listValidDocuments } from '../shared/listValidDocuments';
import { commitServerChanges, createRecordIfAbsent, getRecord } from '../shared/serverRecords';

async function loadPostingData(database: Database, ledger: Ledger, rule: RecurringRule): Promise<PostingData> {
  const getPath = (collection: CollectionName): string => getCollectionPath(collection, ledger.ownerId, ledger.id);
  const [wallets, linkedTransactions] = await Promise.all([
    listValidDocuments(database, walletSchema, getPath('wallets')),
    listValidDocuments(database, transactionSchema, getPath('transactions'), {
      field: 'link.id',
      operator: '==',
      value: rule.id,
    }),
  ]);
  const hasForeignCurrency = [rule.template, ...wallets].some(({ currency }) => currency !== ledger.currency);
  const rates = hasForeignCurrency ? await listValidDocuments(database, rateSchema, getPath('rates')) : [];
  return {
    ledger,
    wallets: wallets.filter(({ deleted }) => !deleted),
    rates: rates.filter(({ deleted }) => !deleted),
    transactions: createMonthPartitions(linkedTransactions),
  };
}

/** Creates the due transactions, then advances the rule unless it changed meanwhile. It replaces no transaction. */
export async function postRule(database: Database, rule: RecurringRule, now: Instant): Promise<void> {
  const author = { userId: rule.createdBy, now };
  const ledger = await getRecord(database, 'ledgers', { id: rule.ledgerId }, author.userId);
  if (!ledger || rule.nextDate > getLocalDate(now, ledger.timeZone)) return;

  for (const change of planRulePostings(await loadPostingData(database, ledger, rule), rule, now)) {
    if (change.collection === 'transactions') {
      await createRecordIfAbsent(database, change, author);
    } else {
      await database.runTransaction(async (transaction) => {
        const currentRule = await getRecord(transaction, 'recurringRules', rule, author.userId);
        if (currentRule && !isNewerRecord(currentRule, rule)) await commitServerChanges(transaction, [change], author);
      });
    }
  }
}
