import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme';
import { joinClasses } from '../joinClasses';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';
import { useAsyncHandler, type AsyncHandler } from './useAsyncHandler';

export interface BaseButtonProps {
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: AsyncHandler;
  variant?: ButtonVariant;
  /** Shows the busy state for work that `onPress` did not start. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function ButtonFrame({
  onPress,
  variant = 'primary',
  isBusy = false,
  className,
  children,
  ...touchableProps
}: PropsWithChildren<BaseButtonProps>): ReactNode {
  const { colors } = useTheme();
  const { isPending, runHandler } = useAsyncHandler(isBusy ? undefined : onPress);
  const hasSpinner = isBusy || isPending;

  return (
    <Touchable
      aria-busy={hasSpinner}
      onPress={runHandler}
      className={joinClasses(
        'items-center justify-center rounded-button',
        BUTTON_VARIANTS[variant].className,
        className,
      )}
      {...touchableProps}
    >
      <View className={joinClasses('max-w-full flex-row items-center gap-2', hasSpinner && 'opacity-0')}>
        {children}
      </View>
      {hasSpinner && <ActivityIndicator className="absolute" color={colors[BUTTON_VARIANTS[variant].color]} />}
    </Touchable>
  );
}
