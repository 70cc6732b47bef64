import { findLimit, suggestLimit, type LimitSuggestion } from '@safi/core/budgets';
import { getLocalDate, getPeriod, type LocalDate } from '@safi/core/calendar';
import { findWallet, getWalletBalance } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import type { RepeatingPayment } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import { findInPartitions, previewChanges, type AccountData, type Capture, type Draft } from '@safi/core/records';

import { isOwnLine, listChosenAccounts, planAccounts, type ChosenAccount } from './accountChoices';
import { findLikelyRent } from './defaultChoices';
import { listUnstoredCaptures } from './proposeSetup';
import type { PaymentChoice, SetupChoices, SetupProposal } from './setup';

export interface AccountLine extends ChosenAccount {
  /** Undefined while it is unknown. A debt is negative. */
  balanceMinor: number | undefined;
  /** The name of the other wallet that the user said it is. */
  joinedWalletName: string | undefined;
  /** What the user must tell before the balance is known. */
  question: 'cardKind' | 'creditLimit' | 'balance' | undefined;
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
  /** The spending of the last complete months, when there is one. */
  spending: (LimitSuggestion & { averageMinor: number }) | undefined;
  /** 0 when there is none. */
  targetMinor: number;
  /** The texts to store. */
  newTexts: Draft<Capture>[];
  /** Those of `newTexts` that repeat no other text. */
  newTextCount: number;
  /** The date of the oldest text. */
  startDate: LocalDate;
}

function findQuestion({ account, choice }: ChosenAccount, balanceMinor: number | undefined): AccountLine['question'] {
  if (choice.isCardKindUnknown) return 'cardKind';
  if (balanceMinor !== undefined) return undefined;
  return choice.type === 'card' && account.statedMinor !== undefined ? 'creditLimit' : 'balance';
}

function listAccountLines({ preview, accounts, now }: SetupProposal, choices: SetupChoices): AccountLine[] {
  const data = previewChanges(preview, planAccounts(preview, accounts, choices.accounts, now), now);
  return listChosenAccounts(accounts, choices.accounts).map((line) => {
    const wallet = line.choice.isIncluded ? findWallet(data, line.choice.targetWalletId) : undefined;
    if (!wallet || !isOwnLine(line))
      return { ...line, balanceMinor: undefined, joinedWalletName: wallet?.name, question: undefined };
    const balanceMinor = getWalletBalance(data, wallet);
    return { ...line, balanceMinor, joinedWalletName: undefined, question: findQuestion(line, balanceMinor) };
  });
}

/** Returns the line of the wallet that has `walletId` in the preview. */
function findAccountLine(accounts: readonly AccountLine[], walletId: string): AccountLine | undefined {
  return accounts.find(({ account }) => (account.existingWalletId ?? account.wallet.id) === walletId);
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
      isLikelyRent: payment === findLikelyRent(payments),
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
        records: partition.records.filter(
          ({ walletId }) => findAccountLine(accounts, walletId)?.choice.isIncluded !== false,
        ),
      }));
  const suggestion = suggestLimit({ ...preview, transactions }, today);
  if (!suggestion) return undefined;
  const totalMinor = sumBy(suggestion.history, ({ spentMinor }) => spentMinor);
  return { ...suggestion, averageMinor: scaleAmount(totalMinor, 1, suggestion.history.length) };
}

/** Returns what the included `lines` cost in an average month, in the ledger's currency. */
export function sumMonthlyCosts(lines: readonly PaymentLine[]): number {
  const costs = lines.filter(({ payment, choice }) => choice.isIncluded && payment.direction === 'debit');
  return sumBy(costs, ({ payment, choice }) =>
    scaleAmount(payment.yearlyLedgerMinor ?? 0, choice.rule.template.amountMinor, payment.expectedAmountMinor * 12),
  );
}

/** Returns the lines of "Here's your money" as `choices` make them. */
export function summarizeSetup(proposal: SetupProposal, choices: SetupChoices): SetupSummary {
  const { data, preview, now, bankTexts } = proposal;
  const { timeZone } = data.ledger;
  const { monthStartDay } = choices;
  const today = getLocalDate(now, timeZone);
  const accounts = listAccountLines(proposal, choices);
  const spending = summarizeSpending({ ...preview, ledger: { ...preview.ledger, monthStartDay } }, accounts, today);
  const excludedTexts = new Set(accounts.flatMap(({ account, choice }) => (choice.isIncluded ? [] : account.captures)));
  const newTexts = listUnstoredCaptures(data, bankTexts).filter((capture) => !excludedTexts.has(capture));
  const startAt = bankTexts.reduce(
    (oldest, { parsed, receivedAt }) => Math.min(oldest, parsed?.occurredAt ?? receivedAt),
    now,
  );
  return {
    accounts,
    payments: listPaymentLines(proposal, choices, accounts),
    spending,
    targetMinor: choices.targetMinor ?? findLimit(data, getPeriod(today, monthStartDay)) ?? spending?.limitMinor ?? 0,
    newTexts,
    newTextCount: newTexts.filter(({ id }) => (findInPartitions(preview.captures, id)?.state ?? 'merged') !== 'merged')
      .length,
    startDate: getLocalDate(startAt, timeZone),
  };
}
