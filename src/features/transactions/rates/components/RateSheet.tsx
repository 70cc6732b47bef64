import type { LocalDate } from '@safi/core/calendar';
import { isLedgerOwner, type RatePair } from '@safi/core/ledger';
import { orientPair } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { useAccountData } from '@/storage';
import { MemberRateSheet } from './MemberRateSheet';
import { RateFormSheet } from './RateFormSheet';

interface RateSheetProps extends RatePair {
  /** The date that the form starts with. Default: today. */
  date?: LocalDate;
  onClose: () => void;
}

/** Asks for the price of `asset` in `currency`. Saving completes the transactions that waited for it. */
export function RateSheet({ date, onClose, ...pair }: RateSheetProps): ReactNode {
  const data = useAccountData();
  if (!isLedgerOwner(data)) return <MemberRateSheet onClose={onClose} />;
  return <RateFormSheet initialPair={orientPair(data, pair)} initialDate={date} onClose={onClose} />;
}
