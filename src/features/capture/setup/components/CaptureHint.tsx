import { DAY_MS } from '@safi/core/calendar';
import Radio from 'lucide-react-native/icons/radio';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useClockValue } from '@/session';
import { useCaptureChoices } from '../../ingestion/hooks/useCaptureChoices';
import { useCaptureHealth } from '../hooks/useCaptureHealth';
import { SilentSourceHint } from './SilentSourceHint';

const DISMISSAL_DURATION_MS = 30 * DAY_MS;

/** Leads to Capture Setup when it was skipped, when a permission is gone, or when texts stop arriving. */
export function CaptureHint(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const health = useCaptureHealth();
  const { choices, saveChoices } = useCaptureChoices();
  const { dismissedHint } = choices;
  const isDismissed = useClockValue(
    (now) => dismissedHint !== undefined && dismissedHint.health === health && now < dismissedHint.expiresAt,
  );
  if (health === 'working') return <SilentSourceHint />;
  if (health === undefined || isDismissed) return null;
  const routeName = health === 'listenerUnbound' ? 'NotificationCapture' : 'CaptureSetup';

  return (
    <Notice
      tint={health === 'notSetUp' ? 'blue' : 'amber'}
      icon={health === 'notSetUp' ? Zap : Radio}
      title={t(`captureSetup.hints.${health}.title`)}
      message={t(`captureSetup.hints.${health}.message`)}
      action={{ label: t(`captureSetup.hints.${health}.action`), onPress: () => navigation.navigate(routeName) }}
      onDismiss={() => saveChoices({ dismissedHint: { health, expiresAt: clock.getNow() + DISMISSAL_DURATION_MS } })}
    />
  );
}
