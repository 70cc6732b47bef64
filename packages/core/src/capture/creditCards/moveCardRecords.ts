import type { Capture, Draft, RecordChange, RecurringRule, Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

import { addChanges, findLiveTransaction, stageCapture, stageTransaction, type Batch } from '../batch/batch';

interface Separation {
  sourceId: string;
  cardId: string;
}

export function listWalletCaptures({ data, changedCaptures }: Batch, walletId: string): Draft<Capture>[] {
  const storedCaptures = data.captures.flatMap(({ records }) => records.filter(({ id }) => !changedCaptures.has(id)));
  return [...storedCaptures, ...changedCaptures.values()].filter((capture) => capture.walletId === walletId);
}

/**
 * A row names no digits, so a file is the card's when it shares payments with `cardTexts` and with no other text.
 * A repayment is no evidence, because both the card's and the account's statement list it.
 */
function findCardImportIds(captures: readonly Draft<Capture>[], cardTexts: ReadonlySet<Draft<Capture>>): Set<string> {
  const payments = captures.filter(({ transactionId, parsed }) => transactionId && !parsed?.isCardRepayment);
  const texts = payments.filter(({ channel }) => channel !== 'import');
  const textTransactionIds = new Set(texts.map(({ transactionId }) => transactionId));
  const cardTransactionIds = new Set(texts.filter((text) => cardTexts.has(text)).map((text) => text.transactionId));
  const cardImportIds = new Set<string>();
  const accountImportIds = new Set<string>();
  for (const { importId, transactionId, parsed } of payments) {
    if (importId === undefined) continue;
    if (cardTransactionIds.has(transactionId)) cardImportIds.add(importId);
    else if (textTransactionIds.has(transactionId) || parsed?.categoryId === 'salary') accountImportIds.add(importId);
  }
  return new Set([...cardImportIds].filter((importId) => !accountImportIds.has(importId)));
}

function moveCapture(batch: Batch, capture: Draft<Capture>, cardId: string): void {
  stageCapture(batch, { ...capture, walletId: cardId });
  const transaction = findLiveTransaction(batch, capture.transactionId);
  if (!transaction || [transaction.walletId, transaction.counterpartWalletId].includes(cardId)) return;
  if (transaction.walletId === capture.walletId) stageTransaction(batch, { ...transaction, walletId: cardId });
  else if (transaction.counterpartWalletId === capture.walletId)
    stageTransaction(batch, { ...transaction, counterpartWalletId: cardId });
}

/** A positive closing balance is deleted: on a card's statement it is the available credit or an unsigned debt. */
function planClosingBalances({ data }: Batch, importIds: ReadonlySet<string>, cardId: string): RecordChange[] {
  return data.observations
    .filter(({ importId }) => importId !== undefined && importIds.has(importId))
    .map((observation) => ({
      collection: 'observations',
      record: observation.amountMinor > 0 ? { ...observation, deleted: true } : { ...observation, walletId: cardId },
    }));
}

function isRulePayment({ id, name, template }: RecurringRule, { link, merchant }: Draft<Transaction>): boolean {
  if (link) return link.id === id;
  return merchant !== undefined && getMerchantKey(merchant) === getMerchantKey(template.merchant ?? name);
}

/** Moves each rule and plan whose latest payment among `captures` is now on the card. */
function planRuleMoves(batch: Batch, captures: readonly Draft<Capture>[], separation: Separation): RecordChange[] {
  const { sourceId, cardId } = separation;
  const transactions = captures
    .flatMap(({ transactionId }) => findLiveTransaction(batch, transactionId) ?? [])
    .sort((first, second) => second.occurredAt - first.occurredAt);
  const isPaidByCard = (isPayment: (transaction: Draft<Transaction>) => boolean): boolean =>
    transactions.find(isPayment)?.walletId === cardId;

  const changes: RecordChange[] = [];
  for (const rule of batch.data.recurringRules) {
    const { template } = rule;
    if (
      template.walletId === sourceId &&
      template.kind !== 'transfer' &&
      isPaidByCard((payment) => isRulePayment(rule, payment))
    )
      changes.push({ collection: 'recurringRules', record: { ...rule, template: { ...template, walletId: cardId } } });
  }
  for (const plan of batch.data.installmentPlans) {
    if (plan.walletId === sourceId && isPaidByCard(({ id, link }) => id === plan.purchaseId || link?.id === plan.id))
      changes.push({ collection: 'installmentPlans', record: { ...plan, walletId: cardId } });
  }
  for (const rule of batch.data.merchantRules) {
    if (
      rule.walletId === sourceId &&
      isPaidByCard(({ merchant = '' }) => getMerchantKey(merchant) === rule.merchantKey)
    )
      changes.push({ collection: 'merchantRules', record: { ...rule, walletId: cardId } });
  }
  return changes;
}

/** Moves `cardTexts` to the card, with the imported statements, transactions and rules that they show to be its own. */
export function moveCardRecords(batch: Batch, cardTexts: readonly Draft<Capture>[], separation: Separation): void {
  const { sourceId, cardId } = separation;
  const captures = listWalletCaptures(batch, sourceId);
  const importIds = findCardImportIds(captures, new Set(cardTexts));
  const rows = captures.filter(({ importId }) => importId !== undefined && importIds.has(importId));
  for (const capture of [...cardTexts, ...rows]) moveCapture(batch, capture, cardId);
  addChanges(batch, [...planClosingBalances(batch, importIds, cardId), ...planRuleMoves(batch, captures, separation)]);
}
