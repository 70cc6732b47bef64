import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useSeparateCapture } from '@/features/capture/source/useSeparateCapture';
import { useTranslation } from '@/i18n';
import { useDescribeMatch } from '../../hooks/useDescribeMatch';
import type { AcceptingSectionProps } from './cardProps';

const MATCH_ICONS = {
  duplicate: Copy,
  recorded: Link2,
  counterpart: ArrowLeftRight,
  refund: Undo2,
  scheduled: CalendarCheck,
};

/** Shows what the capture is matched with, and the action that overrides each match. */
export function CardMatches({ review: { match, mergedCaptures }, onAccept }: AcceptingSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatOrigin } = useCaptureLabels();
  const describeMatch = useDescribeMatch();
  const separateCapture = useSeparateCapture();

  return (
    <>
      {mergedCaptures.map((merged) => (
        <Notice
          key={merged.id}
          tint="blue"
          icon={Copy}
          title={t('inbox.match.merged')}
          message={formatOrigin(merged)}
          action={{ label: t('inbox.source.separate'), onPress: () => separateCapture(merged.id) }}
        />
      ))}
      {match && (
        <Notice
          tint="blue"
          icon={MATCH_ICONS[match.kind]}
          title={t(`inbox.match.${match.kind}`)}
          message={describeMatch(match)}
          action={{ label: t('inbox.match.reject'), onPress: () => onAccept({ matchDecision: 'reject' }) }}
        />
      )}
    </>
  );
}
