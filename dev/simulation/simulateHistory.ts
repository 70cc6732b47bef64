import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '@safi/core/calendar';
import type { Alert } from '@safi/core/capture';
import { sumBy } from '@safi/core/primitives';

import { createRandom, type Random } from '../seed/random';
import type { BankProfile, MovementKind, SimulatedAccount } from './bankProfiles';

interface Movement {
  account: SimulatedAccount;
  kind: MovementKind;
  amountMinor: number;
  occurredAt: Instant;
  name?: string;
  isOwn?: boolean;
}

export interface SimulatedHistory {
  /** In order of arrival. */
  alerts: Alert[];
  spentMinor: number;
  incomeMinor: number;
  balanceByAccountId: Record<string, number>;
}

export const OPENING_BALANCE_MINOR = 40_000_00;
const SHOPS = ['GREEN GROCER', 'CORNER BAKERY', 'IKEA', 'UBER', 'HARBOUR BOOKS', 'CITY PHARMACY'];
const PEOPLE = ['KARIM AZIZ', 'SARA NABIL', 'PETER LANE'];
const FARE_MINOR = 3_50;
const DOLLAR_RATE = 3;
const CREDIT_KINDS: readonly MovementKind[] = ['refund', 'salary', 'received'];

function findTemplate({ sources }: SimulatedAccount, kind: MovementKind): string | undefined {
  return sources[0]?.templates[kind];
}

function generatePayments(account: SimulatedAccount, random: Random, occurredAt: Instant): Movement[] {
  const amountMinor = random.generateInteger(4_00, 300_00);
  const purchase: Movement = { account, kind: 'purchase', amountMinor, occurredAt, name: random.pickValue(SHOPS) };
  const fare = { ...purchase, amountMinor: FARE_MINOR, name: 'CITY METRO' };
  const transfer = { ...purchase, amountMinor: random.generateInteger(1, 12) * 25_00, name: random.pickValue(PEOPLE) };
  const hotel = { ...purchase, name: 'SEAVIEW HOTEL' };
  const laterAt = occurredAt + 2 * DAY_MS + 17 * MINUTE_MS;
  // Only a balance tells a second fare within a minute from a repeated text.
  const secondFareAt =
    occurredAt + (findTemplate(account, 'purchase')?.includes('{balance}') ? 40_000 : 25 * MINUTE_MS);
  const alternatives: Movement[][] = [
    ...Array.from({ length: 8 }, () => [purchase]),
    [fare],
    [fare, { ...fare, occurredAt: secondFareAt }],
    [{ ...purchase, kind: 'foreignPurchase', amountMinor: amountMinor * DOLLAR_RATE, name: 'STEAM GAMES' }],
    [purchase, { ...purchase, kind: 'refund', occurredAt: laterAt }],
    [purchase, { ...purchase, kind: 'refund', amountMinor: Math.floor(amountMinor / 3), occurredAt: laterAt }],
    [
      { ...hotel, kind: 'hold', amountMinor: Math.ceil(amountMinor * 1.2) },
      { ...hotel, occurredAt: occurredAt + HOUR_MS },
    ],
    [{ ...transfer, kind: 'sent' }],
    [{ ...transfer, kind: 'received' }],
    [{ ...transfer, kind: 'withdrawal', isOwn: true }],
  ];
  return random.pickValue(
    alternatives.filter((movements) => movements.every(({ kind }) => findTemplate(account, kind))),
  );
}

function generateOwnTransfer({ accounts, ownNames }: BankProfile, random: Random, occurredAt: Instant): Movement[] {
  const banks = accounts.filter(({ type }) => type === 'bank');
  const source = random.pickValue(banks);
  const target = banks.find((bank) => bank !== source);
  if (!target) return [];
  const transfer = { amountMinor: random.generateInteger(1, 3) * 100_00, isOwn: true };
  const receivedAt = occurredAt + random.generateInteger(2, 400) * 1000;
  return [
    { ...transfer, account: source, kind: 'sent', occurredAt, name: random.pickValue(ownNames) },
    { ...transfer, account: target, kind: 'received', occurredAt: receivedAt, name: random.pickValue(ownNames) },
  ];
}

function generateDay(profile: BankProfile, random: Random, dayIndex: number, startAt: Instant): Movement[] {
  const [main] = profile.accounts;
  if (!main) throw new RangeError('profile.accounts must not be empty');
  const getInstant = (hour: number): Instant => startAt + hour * HOUR_MS + random.generateInteger(0, 1800) * 1000;
  const movements = [10, 12, 14].flatMap((hour) =>
    generatePayments(random.pickValue(profile.accounts), random, getInstant(hour)),
  );
  if (dayIndex % 3 === 0) movements.push(...generateOwnTransfer(profile, random, getInstant(16)));
  if (dayIndex % 30 === 5)
    movements.push({ account: main, kind: 'salary', amountMinor: 12_000_00, occurredAt: getInstant(6) });
  for (const card of dayIndex % 30 === 12 ? profile.accounts.filter(({ type }) => type === 'card') : []) {
    const repayment = { kind: 'repayment', amountMinor: random.generateInteger(10_00, 20_00), isOwn: true } as const;
    movements.push({ ...repayment, account: main, occurredAt: getInstant(6) });
    movements.push({ ...repayment, account: card, occurredAt: getInstant(7) });
  }
  // The day's first and last texts state the balance, where the bank states any.
  const coffee = { account: main, kind: 'purchase', amountMinor: 4_25, name: 'BEAN CAFE' } as const;
  return [...movements, ...[9, 18].map((hour) => ({ ...coffee, occurredAt: getInstant(hour) }))];
}

function getChange({ account, kind, amountMinor }: Movement): number {
  if (kind === 'hold') return 0;
  return CREDIT_KINDS.includes(kind) || (kind === 'repayment' && account.type === 'card') ? amountMinor : -amountMinor;
}

function buildAlerts(movement: Movement, balanceMinor: number, timeZone: string, random: Random): Alert[] {
  const { account, kind, amountMinor, occurredAt, name = '' } = movement;
  const formatAmount = (minor: number): string => (minor / 100).toFixed(2);
  const values: Record<string, string> = {
    name,
    amount: formatAmount(amountMinor),
    foreign: formatAmount(amountMinor / DOLLAR_RATE),
    balance: formatAmount(balanceMinor + (account.creditLimitMinor ?? 0)),
    reference: String(random.generateInteger(10_000_000, 99_999_999)),
    date: new Date(occurredAt).toLocaleDateString('en-GB', { timeZone }),
    time: new Date(occurredAt).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' }),
  };
  return account.sources.flatMap(({ sender, channel, templates: { [kind]: template } }, sourceIndex) => {
    if (template === undefined) return [];
    const text = template.replace(/\{(\w+)\}/g, (_placeholder, key: string) => values[key] ?? '');
    const receivedAt = occurredAt + random.generateInteger(1, sourceIndex === 0 ? 20 : 3600) * 1000;
    const isIdentifiable =
      kind === 'salary' || (kind === 'repayment' && account.type === 'card') || /\{(?:balance|time)\}/.test(template);
    const isRedelivered = isIdentifiable && random.generateInteger(1, 12) === 1;
    const delaysMs = isRedelivered ? [0, random.generateInteger(3, 600) * MINUTE_MS] : [0];
    return delaysMs.map((delayMs) => ({ text, sender, channel, receivedAt: receivedAt + delayMs }));
  });
}

/** A copy that arrives after the amount has returned is indistinguishable from a second payment, so none is sent. */
function hasReversal(movement: Movement, movements: readonly Movement[]): boolean {
  return movements.some(
    (other) =>
      other.account === movement.account &&
      getChange(other) === -getChange(movement) &&
      Math.abs(other.occurredAt - movement.occurredAt) < DAY_MS,
  );
}

/** Simulates the movements of `dayCount` days from midnight UTC at `startAt`, and returns their alerts and true totals. */
export function simulateHistory(
  profile: BankProfile,
  seed: number,
  startAt: Instant,
  dayCount: number,
): SimulatedHistory {
  const random = createRandom(String(seed));
  const movements = Array.from({ length: dayCount }, (_, index) =>
    generateDay(profile, random, index, startAt + index * DAY_MS),
  )
    .flat()
    .sort((first, second) => first.occurredAt - second.occurredAt);

  const balanceByAccountId = Object.fromEntries(
    profile.accounts.map(({ id, type }) => [id, type === 'card' ? -OPENING_BALANCE_MINOR : OPENING_BALANCE_MINOR]),
  );
  const alerts = movements.flatMap((movement) => {
    const balanceMinor = (balanceByAccountId[movement.account.id] ?? 0) + getChange(movement);
    balanceByAccountId[movement.account.id] = balanceMinor;
    const reports = buildAlerts(movement, balanceMinor, profile.timeZone, random);
    return hasReversal(movement, movements)
      ? reports.filter(({ text }, index) => text !== reports[index - 1]?.text)
      : reports;
  });

  const external = movements.filter(({ isOwn }) => !isOwn);
  const incomeMinor = sumBy(
    external.filter(({ kind }) => kind === 'salary' || kind === 'received'),
    getChange,
  );
  return {
    alerts: alerts.sort((first, second) => first.receivedAt - second.receivedAt),
    spentMinor: incomeMinor - sumBy(external, getChange),
    incomeMinor,
    balanceByAccountId,
  };
}
