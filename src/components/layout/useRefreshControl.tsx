import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';
import { useAsyncHandler, type AsyncHandler } from '../controls/useAsyncHandler';

/** The control spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh: AsyncHandler | undefined): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { isPending, runHandler } = useAsyncHandler(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runHandler}
      tintColor={colors.secondary}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}
