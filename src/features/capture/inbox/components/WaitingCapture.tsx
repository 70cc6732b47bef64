import { getInboxQuestion, reviewCapture, type CaptureEdits } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RowGroupItem, SwipeableRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { useCaptureActions } from '../hooks/useCaptureActions';
import { useExitAnimation } from '../hooks/useExitAnimation';
import { CaptureCard } from './card/CaptureCard';
import type { LikeGroup } from './question/LikeQuestions';
import { QuestionCard } from './question/QuestionCard';
import { CompactRow } from './row/CompactRow';

export interface WaitingCaptureProps {
  capture: Capture;
  isFirst: boolean;
  isLast: boolean;
  likeGroup?: LikeGroup;
  /** Shows a capture that looks right as a full card. */
  isExpanded: boolean;
  onToggle?: () => void;
}

/** One waiting capture, as a question, a row or a card. In a recycling list, give it the capture's id as `key`. */
export function WaitingCapture(props: WaitingCaptureProps): ReactNode {
  const { capture, isFirst, isLast, likeGroup, isExpanded, onToggle } = props;
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const now = useNow();
  const review = useMemo(() => reviewCapture(data, capture, now), [data, capture, now]);
  const question = getInboxQuestion(data, capture, review);
  const { acceptCaptures, discardCaptures } = useCaptureActions();
  const { containerProps, runWithExit } = useExitAnimation();

  const listIds = (isForAll = false): string[] => (isForAll && likeGroup ? likeGroup.captureIds : [capture.id]);
  const handleAccept = (edits?: CaptureEdits, isForAll?: boolean): Promise<void> =>
    runWithExit(() => acceptCaptures(listIds(isForAll), edits));
  const handleDiscard = (isForAll?: boolean): Promise<void> => runWithExit(() => discardCaptures(listIds(isForAll)));
  const acceptAction = { label: t('inbox.accept'), icon: Check, tint: 'green', onPress: handleAccept } as const;
  const discardAction = { label: t('common.actions.discard'), icon: X, tint: 'red', onPress: handleDiscard } as const;

  function renderContent(): ReactNode {
    const { transaction } = review;
    const cardProps = { capture, review, onAccept: handleAccept, onDiscard: handleDiscard };
    if (question) return <QuestionCard {...cardProps} question={question} likeGroup={likeGroup} />;
    if (!transaction) return null;
    if (isExpanded || !onToggle) return <CaptureCard {...cardProps} transaction={transaction} onClose={onToggle} />;
    return <CompactRow capture={capture} review={review} transaction={transaction} onOpen={onToggle} />;
  }

  return (
    <Animated.View {...containerProps}>
      <View testID="captureCard" className={isLast ? 'pb-2.5' : undefined}>
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <SwipeableRow actions={question || review.isOverLimit ? [discardAction] : [discardAction, acceptAction]}>
            {renderContent()}
          </SwipeableRow>
        </RowGroupItem>
      </View>
    </Animated.View>
  );
}
