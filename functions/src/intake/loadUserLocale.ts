import type { AlertContext } from '@safi/core/capture';
import { getPersonalLedgerId, type Language } from '@safi/core/records';

import type { Database } from '../shared/database';
import { getRecord } from '../shared/serverRecords';
import type { TokenOwner } from './intakeTokens';

/** The Unicode code for an unknown region: the parser then relies on the sender and the stated currency. */
const UNKNOWN_COUNTRY = 'ZZ';

export interface UserLocale extends Pick<AlertContext, 'country' | 'timeZone'> {
  language: Language;
}

/** Prefers the synced profile and ledger, which may not exist yet, to the locale stored with the token. */
export async function loadUserLocale(database: Database, { userId, locale }: TokenOwner): Promise<UserLocale> {
  const [profile, ledger] = await Promise.all([
    getRecord(database, 'users', { id: userId }, userId),
    getRecord(database, 'ledgers', { id: getPersonalLedgerId(userId) }, userId),
  ]);
  return {
    language: profile?.language ?? locale?.language ?? 'en',
    country: profile?.country ?? locale?.country ?? UNKNOWN_COUNTRY,
    timeZone: ledger?.timeZone ?? locale?.timeZone,
  };
}
