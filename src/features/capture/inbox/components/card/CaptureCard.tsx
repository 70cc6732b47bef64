import { reviewCapture, type CaptureEdits } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { HighlightedText, RowGroup, SwipeableRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { useCaptureActions } from '../../hooks/useCaptureActions';
import { useExitAnimation } from '../../hooks/useExitAnimation';
import { CardActions } from './CardActions';
import { CardFooter } from './CardFooter';
import { CardHeader } from './CardHeader';
import { CardMatches } from './CardMatches';
import { CardQuestion } from './CardQuestion';
import { CardCaption } from './CardStatus';
import { CardWarnings } from './CardWarnings';

/** One waiting capture. In a recycling list, give it the capture's id as `key`. */
export function CaptureCard({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const now = useNow();
  const review = useMemo(() => reviewCapture(data, capture, now), [data, capture, now]);
  const { acceptCapture, discardCaptures } = useCaptureActions();
  const { containerProps, runWithExit } = useExitAnimation();

  const handleAccept = (edits?: CaptureEdits): Promise<void> => runWithExit(() => acceptCapture(capture.id, edits));
  const handleDiscard = (): Promise<void> => runWithExit(() => discardCaptures([capture.id]));
  const acceptAction = { label: t('inbox.accept'), icon: Check, tint: 'green', onPress: handleAccept } as const;
  const discardAction = { label: t('common.actions.discard'), icon: X, tint: 'red', onPress: handleDiscard } as const;
  const canAccept = !review.question && !review.isOverLimit;

  return (
    <Animated.View {...containerProps}>
      <View testID="captureCard" className="pb-2.5">
        <RowGroup>
          <SwipeableRow actions={canAccept ? [discardAction, acceptAction] : [discardAction]}>
            <View className="gap-2 px-3.5 py-3">
              <CardHeader capture={capture} review={review} />
              <HighlightedText text={capture.rawText} spans={capture.parsed?.spans} />
              <CardCaption capture={capture} review={review} />
              <CardWarnings capture={capture} review={review} />
              <CardMatches capture={capture} review={review} onAccept={handleAccept} />
              <CardQuestion capture={capture} review={review} onAccept={handleAccept} />
              <CardActions capture={capture} review={review} onAccept={handleAccept} onDiscard={handleDiscard} />
              <CardFooter capture={capture} review={review} />
            </View>
          </SwipeableRow>
        </RowGroup>
      </View>
    </Animated.View>
  );
}
