import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/theme';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { ContentPaddingContext } from './Screen';
import { useRefreshControl } from './useRefreshControl';
import { useTabReselection } from './useTabReselection';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'contentContainerStyle'> {
  onRefresh?: AsyncHandler;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list, as the last child of a `Screen` or `Sheet` with `isScrollable={false}`. */
export function ScreenList<Item>({ onRefresh, ref, ...listProps }: ScreenListProps<Item>): ReactNode {
  const paddingBottom = useContext(ContentPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(ref, () => list.current);
  useTabReselection(() => list.current?.scrollToTop({ animated: true }));

  // The parent's padding moves inside the list, so that rows scroll under the tab bar.
  return (
    <View className="-mx-gutter flex-1" style={{ marginBottom: -paddingBottom }}>
      <FlashList
        ref={list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        {...listProps}
      />
    </View>
  );
}
