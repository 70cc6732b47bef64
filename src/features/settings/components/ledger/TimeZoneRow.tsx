import { getLocalTime } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { ItemRow, requestConfirmation } from '@/components';
import { useSaveLedger } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useClockValue, useNow } from '@/session';
import { useAccountData } from '@/storage';

/** Offers the phone's time zone when the ledger's differs. Transactions store their date, so past totals stay. */
export function TimeZoneRow(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const data = useAccountData();
  const now = useNow();
  const writeLedger = useSaveLedger(data.ledger.id);
  const deviceTimeZone = useClockValue(() => deviceInfo.getTimeZone());
  const isDifferent = deviceTimeZone !== data.ledger.timeZone;
  const canSwitch = isDifferent && isLedgerOwner(data);

  async function switchTimeZone(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.timeZone.confirmTitle'),
      message: t('settings.timeZone.confirmMessage', { time: getLocalTime(now, deviceTimeZone) }),
      confirmLabel: t('settings.timeZone.confirm'),
    });
    if (isConfirmed) await writeLedger({ timeZone: deviceTimeZone });
  }

  return (
    <ItemRow
      icon={Clock}
      tint="teal"
      title={t('settings.timeZone.title')}
      subtitle={t(isDifferent ? 'settings.timeZone.different' : 'settings.timeZone.same')}
      value={getLocalTime(now, data.ledger.timeZone)}
      hasChevron={canSwitch}
      onPress={canSwitch ? switchTimeZone : undefined}
    />
  );
}
