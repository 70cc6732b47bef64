import { getLocalDate, type Instant } from '@safi/core/calendar';
import {
  deriveId,
  MAX_CREDIT_LIMIT_COUNT,
  type AccountData,
  type Draft,
  type ObservationRecord,
  type RecordChange,
  type Wallet,
} from '@safi/core/records';

/** A user has one record of each kind per wallet and date, so a second correction replaces a mistyped one. */
export function planObservation(
  { ledger, profile }: Pick<AccountData, 'ledger' | 'profile'>,
  observation: Pick<ObservationRecord, 'walletId' | 'kind' | 'amountMinor' | 'observedAt' | 'importId'>,
): RecordChange {
  const { walletId, kind, observedAt } = observation;
  const id = deriveId('observation', profile.id, walletId, kind, getLocalDate(observedAt, ledger.timeZone));
  return { collection: 'observations', record: { ...observation, id, ledgerId: ledger.id } };
}

/** Returns `wallet` with a credit limit of `amountMinor` from `startAt` on. */
export function setCreditLimit(wallet: Draft<Wallet>, amountMinor: number, startAt: Instant): Draft<Wallet> {
  const earlierLimits = (wallet.creditLimits ?? []).filter((limit) => limit.startAt < startAt);
  return { ...wallet, creditLimits: [...earlierLimits, { amountMinor, startAt }].slice(-MAX_CREDIT_LIMIT_COUNT) };
}
