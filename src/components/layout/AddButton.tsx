import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { Icon } from '../icons/Icon';

const HOLD_DELAY_MS = 350;
const CANCEL_DISTANCE = 80;
// Larger than any screen, so that sliding away never ends the press.
const PRESS_RETENTION_OFFSET = 2000;

export interface AddButtonProps {
  onAdd: () => void;
  onHoldStart?: () => void;
  /** Called when the finger crosses the cancel distance, in either direction. */
  onHoldSlide?: (isCancelling: boolean) => void;
  onHoldRelease?: (isCancelled: boolean) => void;
}

export function AddButton({ onAdd, onHoldStart, onHoldSlide, onHoldRelease }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const hold = useRef<{ originX: number; originY: number; isCancelling: boolean }>(null);

  function startHold({ nativeEvent }: GestureResponderEvent): void {
    hold.current = { originX: nativeEvent.pageX, originY: nativeEvent.pageY, isCancelling: false };
    setIsHeld(true);
    haptics.playFeedback('impact');
    onHoldStart?.();
  }

  function trackSlide({ nativeEvent }: GestureResponderEvent): void {
    if (!hold.current) return;
    const distance = Math.hypot(nativeEvent.pageX - hold.current.originX, nativeEvent.pageY - hold.current.originY);
    const isCancelling = distance > CANCEL_DISTANCE;
    if (isCancelling === hold.current.isCancelling) return;
    hold.current.isCancelling = isCancelling;
    haptics.playFeedback('selection');
    onHoldSlide?.(isCancelling);
  }

  function releaseHold(): void {
    if (!hold.current) return;
    const { isCancelling } = hold.current;
    hold.current = null;
    setIsHeld(false);
    onHoldRelease?.(isCancelling);
  }

  return (
    <Pressable
      role="button"
      accessibilityLabel={t('common.tabs.add')}
      accessibilityHint={onHoldStart && t('common.tabs.addHint')}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPress={() => onAdd()}
      onLongPress={onHoldStart && startHold}
      onPressMove={trackSlide}
      onPressOut={releaseHold}
      className="h-[46px] w-[46px] items-center justify-center rounded-full bg-primary active:opacity-80"
    >
      <Icon icon={isHeld ? Mic : Plus} size={24} color="onPrimary" strokeWidth={2.2} />
    </Pressable>
  );
}
