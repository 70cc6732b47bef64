import { listRecentCaptures, type HandledState } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactNode } from 'react';

import {
  Card,
  EmptyMessage,
  HighlightedText,
  LinkButton,
  requestConfirmation,
  Screen,
  ScreenList,
  SegmentedControl,
  showToast,
} from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { useCaptureLabels } from '../../source/useCaptureLabels';
import { CaptureRow } from '../components/CaptureRow';
import { useCaptureActions } from '../hooks/useCaptureActions';

const HANDLED_STATES: readonly HandledState[] = ['posted', 'discarded'];

function HistoryCard({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { formatOrigin } = useCaptureLabels();
  const { restoreCaptures } = useCaptureActions();
  const isPosted = capture.state === 'posted';

  async function handleRestore(): Promise<void> {
    const confirmation = {
      title: t('inbox.history.confirmTitle'),
      message: t('inbox.history.confirmMessage'),
      confirmLabel: t('inbox.history.confirm'),
    };
    if (isPosted && !(await requestConfirmation(confirmation))) return;
    await restoreCaptures([capture.id]);
    showToast({ message: t('inbox.history.restored') });
  }

  return (
    <Card className="mb-2.5 gap-2">
      <CaptureRow capture={capture} subtitle={formatOrigin(capture)} tint={isPosted ? 'blue' : 'neutral'} />
      <HighlightedText text={capture.rawText} spans={capture.parsed?.spans} />
      <LinkButton
        icon={RotateCcw}
        label={t('inbox.history.restore')}
        onPress={handleRestore}
        className="-mb-3 -mt-1.5 self-start"
      />
    </Card>
  );
}

export function CaptureHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { captures } = usePersonalAccountData();
  const [state, setState] = useState<HandledState>('posted');
  const recentCaptures = useMemo(() => listRecentCaptures({ captures }, state), [captures, state]);

  return (
    <Screen title={t('inbox.history.title')} isScrollable={recentCaptures.length === 0}>
      <SegmentedControl
        accessibilityLabel={t('inbox.history.title')}
        options={HANDLED_STATES.map((value) => ({ value, label: t(`inbox.history.states.${value}`) }))}
        value={state}
        onChange={setState}
      />
      {recentCaptures.length === 0 ? (
        <EmptyMessage
          icon={RotateCcw}
          tint="teal"
          scene="message"
          title={t(`inbox.history.emptyTitles.${state}`)}
          message={t('inbox.history.emptyMessage')}
        />
      ) : (
        <ScreenList
          key={state}
          data={recentCaptures}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HistoryCard capture={item} />}
        />
      )}
    </Screen>
  );
}
