import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { SHADOWS } from '@/theme';
import { describeFailure } from '../controls/describeFailure';
import { LinkButton } from '../controls/LinkButton';
import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { useIsKeyboardVisible } from '../layout/useIsKeyboardVisible';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';
import { dismissToast, showToast, useToastStore } from './toastStore';

const ACTION_TIMEOUT_MS = 8000;
const MESSAGE_TIMEOUT_MS = 4000;
const EDGE_GAP = 8;

/** Shows the toast above the tab bar or footer, or at the top while a sheet or the keyboard takes the bottom. */
export function ToastHost({ hasOpenLayer }: { hasOpenLayer: boolean }): ReactNode {
  const { t } = useTranslation();
  const { haptics, systemUi } = useServices();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isStacked = useIsStacked();
  const { toast, bottomClearance } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    if (toast.kind !== 'info') haptics.playFeedback(toast.kind ?? 'success');
    systemUi.announceText(toast.message);
    const timer = setTimeout(dismissToast, toast.onUndo || toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [haptics, systemUi, toast]);

  if (!toast) return null;

  const action = toast.onUndo ? { label: t('common.actions.undo'), onPress: toast.onUndo } : toast.action;
  const position =
    hasOpenLayer || isKeyboardVisible
      ? { top: insets.top + EDGE_GAP }
      : { bottom: Math.max(bottomClearance, insets.bottom) + EDGE_GAP };

  async function runAction(): Promise<void> {
    // A second tap can arrive before the dismissed toast unmounts.
    if (useToastStore.getState().toast !== toast) return;
    dismissToast();
    try {
      await action?.onPress();
    } catch (error) {
      reportError('runToastAction', error);
      // The button stays, because no screen offers this action again.
      showToast({ ...toast, kind: 'error', message: describeFailure(t, error) });
    }
  }

  return (
    <View pointerEvents="box-none" className="absolute w-full px-gutter" style={position}>
      <Animated.View entering={FadeIn} pointerEvents={action ? 'auto' : 'none'}>
        <View
          testID="toast"
          className={joinClasses('rounded-field bg-inverse px-4', !isStacked && 'flex-row items-center gap-3')}
          style={{ boxShadow: SHADOWS.raised }}
        >
          <View className={joinClasses('min-h-[46px] flex-row items-center gap-3', !isStacked && 'flex-1')}>
            {toast.kind === 'error' && <Icon icon={CircleAlert} size={18} color="onInverse" />}
            <Text variant="callout" color="onInverse" className="flex-1 py-3">
              {toast.message}
            </Text>
          </View>
          {action && (
            <LinkButton
              label={action.label}
              color="onInverseLink"
              onPress={runAction}
              className={isStacked ? 'mb-1 self-end' : 'max-w-[45%] justify-end'}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}
