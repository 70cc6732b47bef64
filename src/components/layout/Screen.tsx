import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createContext, useContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { Notice } from '../indicators/Notice';
import { useToastStore } from '../overlays/toastStore';
import { FontScaleLimit } from '../text/fontScale';
import { FormScrollView } from './FormScrollView';
import { MAX_HEADER_FONT_SCALE, ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { TAB_BAR_HEIGHT } from './TabBar';
import { useBottomPadding } from './useBottomPadding';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsOnline } from './useIsOnline';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useRefreshControl } from './useRefreshControl';

const CONTENT_END_GAP = 14;

/** The padding that keeps the end of a screen's content clear of the tab bar and the home bar. */
export const ContentPaddingContext = createContext(0);

/** Content that a navigator puts under the header of each of its screens. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends Omit<ScreenHeaderProps, 'onBack'>, PropsWithChildren {
  /** Set it to false when `children` include a `ScreenList`. */
  isScrollable?: boolean;
  onRefresh?: AsyncHandler;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** Set it to false on a screen that saves nothing offline. */
  hasOfflineBanner?: boolean;
  testID?: string;
}

/** The frame of every screen. `children` form a column with the screen margins and a 12 pt gap. */
export function Screen({
  isScrollable = true,
  onRefresh,
  footer,
  hasOfflineBanner = true,
  testID,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const banner = useContext(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFocused = useIsScreenFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // `navigation.canGoBack()` describes the whole stack, so it is true even for a covered first screen.
  const canGoBack = !isTabScreen && navigation?.getState().routes[0]?.key !== route?.key;

  const bottomInset = useBottomPadding() + (isTabScreen && !isKeyboardVisible ? TAB_BAR_HEIGHT : 0);
  const paddingBottom = CONTENT_END_GAP + (footer ? 0 : bottomInset);
  const bottomClearance = bottomInset + (footer ? footerHeight : 0);

  useEffect(() => {
    if (isFocused) useToastStore.setState({ bottomClearance });
  }, [isFocused, bottomClearance]);

  return (
    <View testID={testID} className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <ScreenHeader onBack={canGoBack ? () => navigation?.goBack() : undefined} {...headerProps} />
        <FontScaleLimit maxScale={MAX_HEADER_FONT_SCALE}>
          {Boolean(banner) && <View className="px-gutter pb-3">{banner}</View>}
          {hasOfflineBanner && !isOnline && (
            <View className="px-gutter pb-3">
              <Notice icon={CloudOff} message={t('common.states.offline')} />
            </View>
          )}
        </FontScaleLimit>
        {isScrollable ? (
          <FormScrollView refreshControl={refreshControl} paddingBottom={paddingBottom}>
            {children}
          </FormScrollView>
        ) : (
          <View className="flex-1 gap-3 px-gutter" style={{ paddingBottom }}>
            <ContentPaddingContext value={paddingBottom}>{children}</ContentPaddingContext>
          </View>
        )}
        {Boolean(footer) && (
          <View className="px-gutter pt-2" style={{ paddingBottom: bottomInset }}>
            <View
              className={isTabScreen ? 'gap-2 pb-2' : 'gap-2'}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
