import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import type { ButtonVariant } from '../controls/buttonVariants';
import { joinClasses } from '../joinClasses';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';
import { Illustration, type IllustrationProps } from './Illustration';

export interface EmptyMessageProps extends IllustrationProps {
  title: string;
  message: string;
  action?: Action & { variant?: ButtonVariant };
  secondaryAction?: Action;
}

/** Centres itself in the free height of its parent. */
export function EmptyMessage({
  title,
  message,
  action,
  secondaryAction,
  ...illustrationProps
}: EmptyMessageProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <View className={joinClasses('grow items-center justify-center py-6', !isStacked && 'px-4')}>
      <Illustration {...illustrationProps} />
      <Text role="heading" variant="heading" align="center" className="mt-4">
        {title}
      </Text>
      <Text
        variant="callout"
        color="secondary"
        align="center"
        className={joinClasses('mt-1.5', !isStacked && 'max-w-[300px]')}
      >
        {message}
      </Text>
      {action && <Button variant="tonal" size="small" className="mt-5" {...action} />}
      {secondaryAction && <Button variant="plain" size="small" className="mt-1" {...secondaryAction} />}
    </View>
  );
}
