import { MINUTE_MS } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';

import type { AppEntry, EntryKind } from '../appExport';

const TRANSFER_KINDS: readonly EntryKind[] = ['possibleTransfer', 'transfer', 'atm', 'topup'];
/** Bounds the search on a date with very many transfers. */
const MAX_CANDIDATE_COUNT = 50;

function areSides(debit: AppEntry, credit: AppEntry): boolean {
  const { otherAccount: recipient = credit.account } = debit;
  const { otherAccount: sender = debit.account } = credit;
  if (recipient !== credit.account || sender !== debit.account) return false;
  if (debit.currency === credit.currency)
    return debit.amountMinor === -credit.amountMinor && debit.account !== credit.account;
  // Amounts in two currencies cannot be compared, so a name or the time must agree.
  const isNamed = (debit.otherAccount ?? credit.otherAccount) !== undefined;
  const isStated = debit.kind !== 'possibleTransfer' || (debit.note !== '' && debit.note === credit.note);
  return isNamed || (isStated && Math.abs(debit.occurredAt - credit.occurredAt) <= MINUTE_MS);
}

/** Gives both sides of each transfer one `transferNumber`. Sides in one currency are paired first. */
export function pairTransfers(entries: readonly AppEntry[]): AppEntry[] {
  const transferNumbers = new Map<AppEntry, number>();

  function pairByKey(getKey: (entry: AppEntry) => string): void {
    const sides = entries.filter((entry) => TRANSFER_KINDS.includes(entry.kind) && !transferNumbers.has(entry));
    const creditsByKey = groupBy(sides.filter(({ amountMinor }) => amountMinor > 0).reverse(), getKey);
    for (const debit of sides.filter(({ amountMinor }) => amountMinor < 0)) {
      const credits = creditsByKey.get(getKey(debit)) ?? [];
      const credit = credits.slice(-MAX_CANDIDATE_COUNT).findLast((candidate) => areSides(debit, candidate));
      if (!credit) continue;
      credits.splice(credits.lastIndexOf(credit), 1);
      transferNumbers.set(debit, debit.rowNumber).set(credit, debit.rowNumber);
    }
  }

  pairByKey(({ date, currency, amountMinor }) => `${date} ${currency} ${Math.abs(amountMinor)}`);
  pairByKey(({ date }) => date);
  return entries.map((entry) => {
    const transferNumber = transferNumbers.get(entry);
    if (entry.kind === 'possibleTransfer')
      return { ...entry, transferNumber, kind: transferNumber ? 'transfer' : 'payment' };
    return transferNumber ? { ...entry, transferNumber } : entry;
  });
}
