import { DAY_MS, getLocalDate, MINUTE_MS, type LocalDate } from '@safi/core/calendar';
import type { Alert } from '@safi/core/capture';
import { buildTestAlert, TEST_NOW, TEST_TIME_ZONE } from '@safi/core/testing';
import type { TransactionEntry } from '@safi/core/transactions';

/** `spent`, `income` and the change of each real account, in pounds. Zeros are left out. */
export type Effect = Record<string, number>;

/** One real movement of money, and the ways in which a phone can learn of it. */
export interface Movement {
  date: LocalDate;
  alerts: Alert[];
  /** What the user may type for it, once. */
  entry?: Partial<TransactionEntry> & Pick<TransactionEntry, 'amountMinor'>;
  effect: Effect;
  /** What each of its texts does by itself, where that differs. */
  sideEffects?: Effect[];
}

/** What the user did on all the phones, in order of time. It is never read from the records. */
export interface ConflictModel {
  movements: Movement[];
  typed: Set<Movement>;
  /** The user deleted or discarded a record of it. */
  removed: Set<Movement>;
  /** The user said that one of its texts is a payment of its own, so only the invariants apply to it. */
  separated: Set<Movement>;
  /** The user's last action on it, where that was a note or a deletion. */
  lastEdits: Map<Movement, { note?: string; isDeletion?: boolean }>;
  currency: string;
  cashMinor: number;
}

export const NEW_CARD_DIGITS = '9184';
/** Longer than any window in which a matcher joins two records. */
const MOVEMENT_INTERVAL_MS = 6 * DAY_MS;

function buildPurchaseAlerts(amount: number, minute: number, digits: string, sender: string): Alert[] {
  return [
    buildTestAlert(`Your card ${digits} was charged EGP ${amount} at GOURMET`, minute, sender),
    buildTestAlert(`Card ${digits}\nYou spent EGP ${amount} at Gourmet`, minute + 0.1, sender, 'notification'),
  ];
}

function buildTransfer(amount: number, minute: number, debitText: string): Omit<Movement, 'date'> {
  return {
    alerts: [
      buildTestAlert(debitText, minute),
      buildTestAlert(`Transfer sent\nYou sent EGP ${amount} from account 2046`, minute + 0.2, 'CIB', 'notification'),
      buildTestAlert(`Transfer of EGP ${amount} was credited to your account 3308`, minute + 1, 'NBE'),
    ],
    effect: { bank: -amount, savings: amount },
    sideEffects: [
      { spent: amount, bank: -amount },
      { income: amount, savings: amount },
    ],
  };
}

export const MOVEMENT_BUILDERS = {
  purchase: (amount, minute) => ({
    alerts: buildPurchaseAlerts(amount, minute, '7713', 'CIB'),
    effect: { spent: amount, bank: -amount },
  }),
  typedPurchase: (amount, minute) => ({
    alerts: buildPurchaseAlerts(amount, minute, '7713', 'CIB'),
    entry: { amountMinor: amount * 100, merchant: 'Gourmet' },
    effect: { spent: amount, bank: -amount },
  }),
  newCardPurchase: (amount, minute) => ({
    alerts: buildPurchaseAlerts(amount, minute, NEW_CARD_DIGITS, 'HSBC'),
    effect: { spent: amount, newCard: -amount },
  }),
  refundedPurchase: (amount, minute) => ({
    alerts: [
      ...buildPurchaseAlerts(amount, minute, '5590', 'CIB'),
      buildTestAlert('A refund of EGP 50 from GOURMET was credited to your credit card 5590', minute + 90),
    ],
    effect: { spent: amount - 50, card: 50 - amount },
    sideEffects: [
      { spent: amount, card: -amount },
      { spent: -50, card: 50 },
    ],
  }),
  heldPurchase: (amount, minute) => ({
    alerts: [
      buildTestAlert(`A hold of EGP ${amount + 100} was placed on your card 7713 at GOURMET`, minute - 60),
      ...buildPurchaseAlerts(amount, minute, '7713', 'CIB'),
    ].map((alert) => ({ ...alert, text: alert.text.replace(/gourmet/i, 'SEAVIEW HOTEL') })),
    effect: { spent: amount, bank: -amount },
    sideEffects: [{ spent: amount + 100, bank: -amount - 100 }],
  }),
  cardRepayment: (amount, minute) => ({
    alerts: [
      buildTestAlert(`EGP ${amount} was debited from your account 2046 for your credit card 5590 payment`, minute),
      buildTestAlert(`We received your payment of EGP ${amount} to your credit card 5590`, minute + 200),
    ],
    effect: { bank: -amount, card: amount },
    sideEffects: [{ card: amount }],
  }),
  transfer: (amount, minute) =>
    buildTransfer(amount, minute, `Transfer of EGP ${amount} was sent from your account 2046`),
  namedTransfer: (amount, minute) =>
    buildTransfer(amount, minute, `Transfer of EGP ${amount} was sent from your account 2046 to account 3308`),
  spareWalletExpense: (amount) => ({
    alerts: [],
    entry: { amountMinor: amount * 100, walletId: 'spare' },
    effect: { spent: amount, spare: -amount },
  }),
  spareWalletTransfer: (amount) => ({
    alerts: [],
    entry: { kind: 'transfer', amountMinor: amount * 100, counterpartWalletId: 'spare' },
    effect: { bank: -amount, spare: amount },
  }),
} satisfies Record<string, (amount: number, minute: number) => Omit<Movement, 'date'>>;

export type MovementKind = keyof typeof MOVEMENT_BUILDERS;

/** Each movement has a date of its own, and they all have one amount, so that a careless match would join them. */
export function createConflictModel(kinds: readonly MovementKind[]): ConflictModel {
  const movements = kinds.map((kind, index): Movement => {
    const offsetMs = -(index + 1) * MOVEMENT_INTERVAL_MS;
    const date = getLocalDate(TEST_NOW + offsetMs, TEST_TIME_ZONE);
    return { ...MOVEMENT_BUILDERS[kind](700, offsetMs / MINUTE_MS), date };
  });
  return {
    movements,
    typed: new Set(),
    removed: new Set(),
    separated: new Set(),
    lastEdits: new Map(),
    currency: 'EGP',
    cashMinor: 0,
  };
}

/** A movement counts exactly once. After the user removed a record of it, each of its sides counts at most once. */
export function listAllowedEffects(model: ConflictModel, movement: Movement): Effect[] {
  const { alerts, effect, sideEffects = [] } = movement;
  if (alerts.length === 0)
    return model.typed.has(movement) && !model.lastEdits.get(movement)?.isDeletion ? [effect] : [{}];
  return model.removed.has(movement) ? [effect, ...sideEffects, {}] : [effect];
}
