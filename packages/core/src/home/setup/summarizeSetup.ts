import { findLimit, suggestLimit, type LimitSuggestion } from '@safi/core/budgets';
import { getLocalDate, type DateRange, type LocalDate } from '@safi/core/calendar';
import { changeSchedule, findWallet, getMovementKind, getPayPeriod, getTransactionsInRange } from '@safi/core/ledger';
import { getCurrencyExponent, scaleAmount } from '@safi/core/money';
import type { RepeatingPayment } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import { findInPartitions, previewChanges, type AccountData, type Capture, type Draft } from '@safi/core/records';
import { getBalanceStatus, type BalanceStatus } from '@safi/core/wallets';

import { isOwnLine, listChosenAccounts, planAccounts, type ChosenAccount } from './accountChoices';
import { findLikelyRent } from './defaultChoices';
import { listUnstoredCaptures } from './proposeSetup';
import type { PaymentChoice, SetupChoices, SetupProposal } from './setup';

export interface AccountLine extends ChosenAccount {
  /** Absent while it is unknown. A debt is negative. */
  balanceMinor?: number;
  creditLimitMinor?: number;
  availableMinor?: number;
  /** The name of the other wallet that the user said it is. */
  joinedWalletName?: string;
  /** What the user must tell before the balance is known. */
  question?: 'cardKind' | 'creditLimit' | 'balance';
}

export interface PaymentLine {
  payment: RepeatingPayment;
  choice: PaymentChoice;
  isLikelyRent: boolean;
  /** Newest first. */
  captures: Capture[];
}

export interface SetupSummary {
  accounts: AccountLine[];
  /** Without the payments of the accounts that are left out. */
  payments: PaymentLine[];
  /** The current period under the chosen schedule. */
  period: DateRange;
  /** The spending of the last complete months, when there is one. */
  spending: (LimitSuggestion & { averageMinor: number }) | undefined;
  /** 0 when there is none. */
  targetMinor: number;
  /** The bank texts that were read, without statement rows. */
  textCount: number;
  /** Some of the texts that were just read are in the account already. */
  hasStoredTexts: boolean;
  /** The texts to store. */
  newTexts: Draft<Capture>[];
  /** Those of `newTexts` that repeat no stored text. */
  newTextCount: number;
  /** The date of the oldest text. */
  startDate: LocalDate;
}

function roundToUnit(amountMinor: number, currency: string): number {
  const unitMinor = 10 ** getCurrencyExponent(currency);
  return Math.round(amountMinor / unitMinor) * unitMinor;
}

function findQuestion({ choice }: ChosenAccount, { balanceMinor, credit }: BalanceStatus): AccountLine['question'] {
  if (choice.isCardKindUnknown) return 'cardKind';
  if (balanceMinor !== undefined) return undefined;
  return credit?.needsLimit ? 'creditLimit' : 'balance';
}

function listAccountLines({ preview, accounts, now }: SetupProposal, choices: SetupChoices): AccountLine[] {
  const data = previewChanges(preview, planAccounts(preview, accounts, choices.accounts, now), now);
  return listChosenAccounts(accounts, choices.accounts).map((line) => {
    const wallet = line.choice.isIncluded ? findWallet(data, line.choice.targetWalletId) : undefined;
    if (!wallet || !isOwnLine(line)) return { ...line, joinedWalletName: wallet?.name };
    const status = getBalanceStatus(data, wallet, now);
    const { balanceMinor, credit } = status;
    return {
      ...line,
      balanceMinor,
      creditLimitMinor: credit?.limitMinor,
      availableMinor: credit?.availableMinor,
      question: findQuestion(line, status),
    };
  });
}

/** Returns the line of the wallet that has `walletId` in the preview. */
function findAccountLine(accounts: readonly AccountLine[], walletId: string): AccountLine | undefined {
  return accounts.find(({ account }) => (account.existingWalletId ?? account.wallet.id) === walletId);
}

export function isWalletIncluded(accounts: readonly AccountLine[], walletId: string): boolean {
  return findAccountLine(accounts, walletId)?.choice.isIncluded !== false;
}

function listPaymentLines(
  proposal: SetupProposal,
  choices: SetupChoices,
  accounts: readonly AccountLine[],
): PaymentLine[] {
  const { payments, preview } = proposal;
  return payments.flatMap((payment) => {
    const choice = choices.payments[payment.id];
    const accountChoice = findAccountLine(accounts, payment.charges[0].walletId)?.choice;
    if (!choice || accountChoice?.isIncluded === false) return [];
    const template = {
      ...choice.rule.template,
      walletId: accountChoice?.targetWalletId ?? choice.rule.template.walletId,
    };
    return {
      payment,
      choice: { ...choice, rule: { ...choice.rule, template } },
      isLikelyRent: payment === findLikelyRent(payments) && !choice.isConfirmed,
      captures: payment.charges.flatMap(({ captureId }) => findInPartitions(preview.captures, captureId ?? '') ?? []),
    };
  });
}

function summarizeSpending(
  preview: AccountData,
  accounts: readonly AccountLine[],
  today: LocalDate,
): SetupSummary['spending'] {
  const transactions = accounts.every(({ choice }) => choice.isIncluded)
    ? preview.transactions
    : preview.transactions.map((partition) => ({
        ...partition,
        records: partition.records.filter(({ walletId }) => isWalletIncluded(accounts, walletId)),
      }));
  const suggestion = suggestLimit({ ...preview, transactions }, today);
  if (!suggestion) return undefined;
  const totalMinor = sumBy(suggestion.history, ({ spentMinor }) => spentMinor);
  return { ...suggestion, averageMinor: roundToUnit(totalMinor / suggestion.history.length, preview.ledger.currency) };
}

/** Returns what the included `lines` cost in an average month, in whole units of `ledgerCurrency`. */
export function sumMonthlyCosts(lines: readonly PaymentLine[], ledgerCurrency: string): number {
  const yearlyMinor = sumBy(
    lines.filter(({ choice }) => choice.isIncluded),
    ({ payment, choice }) =>
      scaleAmount(payment.yearlyLedgerMinor ?? 0, choice.rule.template.amountMinor, payment.expectedAmountMinor),
  );
  return roundToUnit(yearlyMinor / 12, ledgerCurrency);
}

/** Returns the texts behind the suggested target. */
export function listSpendingCaptures({ preview }: SetupProposal, { spending, accounts }: SetupSummary): Capture[] {
  return (spending?.history ?? [])
    .flatMap(({ period }) => getTransactionsInRange(preview, period))
    .filter(
      (transaction) => getMovementKind(transaction) === 'spending' && isWalletIncluded(accounts, transaction.walletId),
    )
    .flatMap(({ captureId }) => (captureId && findInPartitions(preview.captures, captureId)) || []);
}

/** False for a copy of a stored text, such as one that the intake URL delivered, and for a text that was erased. */
function isNewText({ data, preview }: SetupProposal, captureId: string): boolean {
  const capture = findInPartitions(preview.captures, captureId);
  return capture !== undefined && !findInPartitions(data.captures, capture.duplicateOfId ?? captureId);
}

/** Returns the lines of "Here's your money" as `choices` make them. */
export function summarizeSetup(proposal: SetupProposal, choices: SetupChoices): SetupSummary {
  const { data, preview, now, bankTexts } = proposal;
  const { timeZone } = data.ledger;
  const today = getLocalDate(now, timeZone);
  const ledger = changeSchedule(data, choices.paySchedule, today);
  const currentTargetMinor = findLimit({ ...data, ledger }, getPayPeriod({ ...data, ledger }, today));
  const accounts = listAccountLines(proposal, choices);
  const spending = summarizeSpending({ ...preview, ledger }, accounts, today);
  const excludedTexts = new Set(accounts.flatMap(({ account, choice }) => (choice.isIncluded ? [] : account.captures)));
  const newTexts = listUnstoredCaptures(data, bankTexts).filter((capture) => !excludedTexts.has(capture));
  const newTextCount = newTexts.filter(({ id }) => isNewText(proposal, id)).length;
  const startAt = bankTexts.reduce(
    (oldest, { parsed, receivedAt }) => Math.min(oldest, parsed?.occurredAt ?? receivedAt),
    now,
  );
  return {
    accounts,
    payments: listPaymentLines(proposal, choices, accounts),
    period: getPayPeriod({ ...preview, ledger }, today),
    spending,
    targetMinor: choices.targetMinor ?? currentTargetMinor ?? spending?.limitMinor ?? 0,
    textCount: bankTexts.filter(({ channel }) => channel !== 'import').length,
    hasStoredTexts:
      proposal.hasReadTexts && data.captures.length > 0 && newTextCount < bankTexts.length - excludedTexts.size,
    newTexts,
    newTextCount,
    startDate: getLocalDate(startAt, timeZone),
  };
}
