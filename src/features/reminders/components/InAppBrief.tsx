import { getLocalTime } from '@safi/core/calendar';
import type { HomeFigures } from '@safi/core/home';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Notice } from '@/components';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useClockValue } from '@/session';
import { useAccountData } from '@/storage';
import { useMessageContext } from '../hooks/useMessageContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { describeDueBills } from '../services/describeDueBills';

const briefDismissalDate = defineLocalValue('briefDismissalDate', z.string(), '');

/** Replaces the notification without the permission: shown from the brief time until it is dismissed for the day. */
export function InAppBrief({ figures }: { figures: HomeFigures }): ReactNode {
  const messageContext = useMessageContext();
  const { profile, ledger } = useAccountData();
  const { permission, requestPermission } = useNotificationPermission();
  const dismissal = useLocalValue(briefDismissalDate, profile.id);
  const isDue = useClockValue((now) => getLocalTime(now, ledger.timeZone) >= profile.briefTime);

  const { t, formatter } = messageContext;
  const { safeToSpend, dueBills } = figures;
  const isUndeliverable = permission === 'denied' || permission === 'undetermined';
  const isUnread = dismissal.isLoaded && dismissal.value !== safeToSpend.date;
  const hasContent = safeToSpend.hasTarget || dueBills.length > 0;
  if (!(profile.isBriefEnabled && isDue && isUndeliverable && isUnread && hasContent)) return null;

  const sentences = describeDueBills(figures, ledger.currency, messageContext);
  if (safeToSpend.hasTarget) {
    const amount = formatter.formatMoney(safeToSpend.amountMinor, ledger.currency);
    sentences.unshift(t('reminders.brief.inAppAmount', { amount }));
  }
  const enableAction = { label: t('reminders.brief.enable', { time: profile.briefTime }), onPress: requestPermission };

  return (
    <View testID="inAppBrief">
      <Notice
        tint="blue"
        icon={Sunrise}
        title={t('reminders.brief.title')}
        message={sentences.join(' ')}
        action={permission === 'undetermined' ? enableAction : undefined}
        onDismiss={() => dismissal.updateValue(() => safeToSpend.date)}
      />
    </View>
  );
}
