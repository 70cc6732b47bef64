import { DAY_MS, getLocalDate, type Instant } from '@safi/core/calendar';
import {
  listIngestSteps,
  listWaitingCaptures,
  planPreviewedImport,
  proposeAccounts,
  selectBankTexts,
  type AccountProposal,
} from '@safi/core/capture';
import { listPaymentWallets } from '@safi/core/ledger';
import { detectRepeatingPayments, type RepeatingPayment } from '@safi/core/plans';
import { groupBy, type Task } from '@safi/core/primitives';
import {
  findInPartitions,
  previewChanges,
  type AccountData,
  type Capture,
  type Draft,
  type Transaction,
} from '@safi/core/records';

import { assignChainedTexts, getDefaultAccountChoices, listChosenAccounts, planAccounts } from './accountChoices';
import type { SetupProposal } from './setup';

const WALLET_TYPE_ORDER = ['bank', 'card', 'mobile'];

/** What the user said about a proposal that changes how its texts are grouped. */
export interface SetupCorrections {
  confirmedSenders: readonly string[];
  separateLast4: readonly string[];
}

interface SetupInput extends Partial<SetupCorrections>, Pick<SetupProposal, 'bankPatterns' | 'statement'> {
  /** Texts from the phone's inbox or a paste. What the account already holds is always read too. */
  captures: readonly Draft<Capture>[];
}

export function listUnstoredCaptures(data: AccountData, captures: readonly Draft<Capture>[]): Draft<Capture>[] {
  return captures.filter(({ id }) => !findInPartitions(data.captures, id));
}

/** Adds the user's wallets that none of the texts belongs to. */
function listAllAccounts(data: AccountData, proposals: AccountProposal[]): AccountProposal[] {
  const capturesByWallet = groupBy(
    data.captures.flatMap(({ records }) => records),
    ({ walletId }) => walletId,
  );
  const otherAccounts = listPaymentWallets(data)
    .filter(({ id, type }) => type !== 'cash' && !proposals.some(({ existingWalletId }) => existingWalletId === id))
    .map((wallet) => ({
      wallet,
      existingWalletId: wallet.id,
      captures: capturesByWallet.get(wallet.id) ?? [],
      debitCardLast4: [],
      chainedCaptureIds: [],
      statedMinor: undefined,
      isCardKindUnknown: false,
    }));
  return [...proposals, ...otherAccounts].sort(
    (first, second) => WALLET_TYPE_ORDER.indexOf(first.wallet.type) - WALLET_TYPE_ORDER.indexOf(second.wallet.type),
  );
}

type Movement = Pick<Transaction, 'amountMinor' | 'direction' | 'occurredAt'>;

/** True when most of its payments have an equal and opposite one within a day, which may be their other side. */
function isPossibleOwnTransfer({ kind, charges }: RepeatingPayment, movements: readonly Movement[]): boolean {
  if (kind === 'salary' || kind === 'subscription') return false;
  const mirroredCharges = charges.filter(({ amountMinor, direction, occurredAt }) =>
    movements.some(
      (other) =>
        other.amountMinor === amountMinor &&
        other.direction !== direction &&
        Math.abs(other.occurredAt - occurredAt) < DAY_MS,
    ),
  );
  return mirroredCharges.length > charges.length / 2;
}

function listUntrackedPayments(preview: AccountData, now: Instant): RepeatingPayment[] {
  const payments = detectRepeatingPayments(preview, getLocalDate(now, preview.ledger.timeZone));
  const movements: Movement[] = [
    ...listWaitingCaptures(preview).flatMap(({ parsed, receivedAt }) =>
      parsed ? { ...parsed, occurredAt: receivedAt } : [],
    ),
    ...payments.flatMap(({ charges }) => charges),
  ];
  return payments
    .filter(({ status, isPredictable, ruleId }) => status === 'active' && isPredictable && ruleId === undefined)
    .filter((payment) => !isPossibleOwnTransfer(payment, movements) && !payment.isInPlan)
    .sort(
      (first, second) =>
        Number(first.direction === 'debit') - Number(second.direction === 'debit') ||
        (second.yearlyLedgerMinor ?? 0) - (first.yearlyLedgerMinor ?? 0),
    );
}

/** Finds the accounts, then ingests the history into a copy of the account and reads the repeating money from that. */
export function* proposeSetup(storedData: AccountData, input: SetupInput, now: Instant): Task<SetupProposal> {
  const { bankPatterns, statement } = input;
  const data = previewChanges(storedData, statement ? planPreviewedImport(storedData, statement, now) : [], now);
  const waitingCaptures = listWaitingCaptures(data);
  // The stored copy of a text holds the wallet that the user chose for it.
  const readCaptures = input.captures.map((capture) => findInPartitions(data.captures, capture.id) ?? capture);
  const capturesById = new Map([...waitingCaptures, ...readCaptures].map((capture) => [capture.id, capture]));
  const { bankTexts, otherTexts } = selectBankTexts(data, [...capturesById.values()], input.confirmedSenders);
  const accounts = listAllAccounts(data, proposeAccounts(data, bankTexts, now, input.separateLast4));
  const choices = getDefaultAccountChoices(data, accounts);

  let preview = previewChanges(
    data,
    [
      ...planAccounts(data, accounts, choices, now),
      // Texts over the free quota show the user's money too.
      { collection: 'entitlements', record: { id: data.profile.id, plan: 'pro', proExpiresAt: now + DAY_MS } },
    ],
    now,
  );
  const steps = listIngestSteps({
    walletIdByCaptureId: assignChainedTexts(listChosenAccounts(accounts, choices)),
    newTexts: listUnstoredCaptures(data, bankTexts),
    waitingCaptures,
    bankPatterns,
  });
  for (const [index, planStep] of steps.entries()) {
    yield index / steps.length;
    preview = previewChanges(preview, planStep(preview, now), now);
  }
  return {
    data,
    statement,
    preview,
    now,
    hasReadTexts: input.captures.length > 0,
    bankPatterns,
    bankTexts,
    otherTexts,
    accounts,
    payments: listUntrackedPayments(preview, now),
  };
}
