import type { Instant } from '@safi/core/calendar';
import { getPersonalLedgerId, type Ledger, type Profile, type RecordChange } from '@safi/core/records';

const DEFAULT_BRIEF_TIME = '08:30';

export interface NewAccount
  extends
    Pick<Profile, 'email' | 'displayName' | 'language' | 'country'>,
    Pick<Ledger, 'currency' | 'timeZone' | 'monthStartDay' | 'paySchedules'> {
  userId: string;
}

/** Returns the changes that create the profile and the personal ledger. */
export function planNewAccount(account: NewAccount, now: Instant): RecordChange[] {
  const { userId, currency, timeZone, monthStartDay, paySchedules, ...profileFields } = account;
  return [
    {
      collection: 'users',
      record: {
        ...profileFields,
        id: userId,
        createdAt: now,
        autoPost: false,
        biometricLock: false,
        isBriefEnabled: true,
        briefTime: DEFAULT_BRIEF_TIME,
      },
    },
    {
      collection: 'ledgers',
      record: {
        id: getPersonalLedgerId(userId),
        ownerId: userId,
        memberIds: [userId],
        isShared: false,
        name: '',
        currency,
        timeZone,
        monthStartDay,
        paySchedules,
      },
    },
  ];
}
