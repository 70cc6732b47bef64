import Radio from 'lucide-react-native/icons/radio';
import { useMemo, type ReactNode } from 'react';
import { z } from 'zod';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useNow, useSession } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { isSourceSilent, listSourcePaces } from '../sourcePace';

/** The `lastArrivalAt` of each silence that the user dismissed. */
const dismissedSilences = defineLocalValue('dismissedSilences', z.array(z.int()), []);

/** Names a bank that has stopped while others still arrive. */
export function SilentSourceHint(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const navigation = useAppNavigation();
  const data = usePersonalAccountData();
  const { signedInAt } = useSession();
  const now = useNow();
  const dismissals = useLocalValue(dismissedSilences, data.profile.id);
  const sources = useMemo(() => listSourcePaces(data, signedInAt), [data, signedInAt]);
  const source = sources.find((pace) => isSourceSilent(pace, now) && !dismissals.value.includes(pace.lastArrivalAt));
  if (!source || !dismissals.isLoaded) return null;

  return (
    <Notice
      tint="amber"
      icon={Radio}
      title={t('captureSetup.hints.silentSource.title', { name: source.name })}
      message={t('captureSetup.hints.silentSource.message', { time: formatInstant(source.lastArrivalAt) })}
      action={{ label: t('captureSetup.hints.silent.action'), onPress: () => navigation.navigate('CaptureSetup') }}
      onDismiss={() => dismissals.updateValue((instants) => [...instants, source.lastArrivalAt])}
    />
  );
}
