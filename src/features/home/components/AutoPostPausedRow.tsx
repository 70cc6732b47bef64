import { addMonths } from '@safi/core/calendar';
import { FREE_CAPTURE_LIMIT, getQuotaUsage } from '@safi/core/capture';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useProFeature } from '@/features/account';
import { useFormatter, useTranslation } from '@/i18n';
import { useClockValue, useToday } from '@/session';
import { usePersonalAccountData } from '@/storage';

/** Says that the free plan's quota has stopped auto-post, and until when. */
export function AutoPostPausedRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { openPro } = useProFeature('unlimitedCapture');
  const data = usePersonalAccountData();
  const resetDate = addMonths(useToday(), 1, 1);
  const isQuotaExhausted = useClockValue((now) => getQuotaUsage(data, now).remainingCount === 0);
  if (!data.profile.autoPost || !isQuotaExhausted) return null;

  return (
    <RowGroup>
      <ItemRow
        icon={ZapOff}
        tint="amber"
        title={t('home.autoPostPaused.title')}
        subtitle={t('home.autoPostPaused.hint', { limit: FREE_CAPTURE_LIMIT, date: formatDate(resetDate, 'short') })}
        hasChevron
        onPress={openPro}
      />
    </RowGroup>
  );
}
