import type { Instant } from '@safi/core/calendar';
import { subMonths } from 'date-fns/subMonths';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';

import { Button, EmptyMessage, SegmentedControl, Text } from '@/components';
import type { PastTextsProgress } from '@/features/capture/ingestion/pastTexts';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { PastTextsLayout } from './PastTextsLayout';
import { ProgressCard } from './ProgressCard';

const DEFAULT_MONTH_COUNT = 3;
const MONTH_COUNTS = [1, DEFAULT_MONTH_COUNT, 12, Infinity];

interface SearchStageProps {
  progress: PastTextsProgress | undefined;
  hasEmptyResult: boolean;
  onSearch: (since: Instant) => Promise<void>;
  onCancel: () => void;
}

export function SearchStage({ progress, hasEmptyResult, onSearch, onCancel }: SearchStageProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const options = MONTH_COUNTS.map((count) => ({
    value: count,
    label: count === Infinity ? t('captureSetup.pastTexts.all') : t('common.dates.monthCount', { count }),
  }));

  function startSearch(): Promise<void> {
    return onSearch(monthCount === Infinity ? 0 : subMonths(clock.getNow(), monthCount).getTime());
  }

  const footer = progress ? (
    <>
      <ProgressCard
        title={t('captureSetup.pastTexts.reading')}
        detail={t('captureSetup.pastTexts.foundCount', { count: progress.textCount })}
        ratio={progress.ratio}
      />
      <Button key="cancel" label={t('common.actions.cancel')} variant="tonal" onPress={onCancel} />
    </>
  ) : (
    <>
      <SegmentedControl
        accessibilityLabel={t('captureSetup.pastTexts.range')}
        options={options}
        value={monthCount}
        onChange={setMonthCount}
      />
      <Button key="search" label={t('captureSetup.pastTexts.find')} onPress={startSearch} />
    </>
  );

  return (
    <PastTextsLayout footer={footer}>
      <EmptyMessage
        icon={History}
        scene="message"
        tint={hasEmptyResult ? 'neutral' : 'blue'}
        title={t(hasEmptyResult ? 'captureSetup.pastTexts.noneTitle' : 'captureSetup.pastTexts.heading')}
        message={t(hasEmptyResult ? 'captureSetup.pastTexts.noneMessage' : 'captureSetup.pastTexts.message')}
      />
      <Text variant="caption" align="center">
        {t('captureSetup.pastTexts.free')}
      </Text>
    </PastTextsLayout>
  );
}
