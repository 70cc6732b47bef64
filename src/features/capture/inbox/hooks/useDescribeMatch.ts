import { getLocalDate } from '@safi/core/calendar';
import { isFromStatement, type CaptureMatch } from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';

import { useFormatter } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { useCaptureLabels } from '../../source/useCaptureLabels';

/** Returns a function that names the other record of a match: "Uber · EGP 140.00 · today at 09:12". */
export function useDescribeMatch(): (match: CaptureMatch) => string {
  const { formatDay, formatDetails, formatInstant, formatMoney } = useFormatter();
  const { formatOrigin, formatTitle } = useCaptureLabels();
  const data = usePersonalAccountData();

  return (match) => {
    if (match.kind === 'duplicate') {
      const { capture } = match;
      // A statement row's origin has no date.
      const rowDate = capture.channel === 'import' ? getLocalDate(capture.receivedAt, data.ledger.timeZone) : undefined;
      return formatDetails(formatTitle(capture), formatOrigin(capture), rowDate && formatDay(rowDate));
    }
    if (match.kind === 'scheduled') {
      const { name, amountMinor, currency, dueDate } = match.occurrence;
      return formatDetails(name, formatMoney(amountMinor, currency), formatDay(dueDate));
    }
    const { merchant, walletId, amountMinor, currency, occurredAt, localDate } = match.transaction;
    return formatDetails(
      merchant,
      findWallet(data, walletId)?.name,
      formatMoney(amountMinor, currency),
      isFromStatement(match.transaction) ? formatDay(localDate) : formatInstant(occurredAt),
    );
  };
}
