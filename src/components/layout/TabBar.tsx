import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOWS, useTheme } from '@/theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { useFullLineFontScale } from '../text/fontScale';
import { Text } from '../text/Text';
import { AddButton, type AddButtonProps } from './AddButton';
import { useBottomPadding } from './useBottomPadding';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export const TAB_BAR_HEIGHT = 64;

interface TabBarProps<Key> extends AddButtonProps {
  tabs: readonly { key: Key; label: string; icon: LucideIcon }[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

/** Floats over the bottom of its parent, and is absent while the keyboard is open. */
export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
  ...addButtonProps
}: TabBarProps<Key>): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  // At larger text sizes iOS shows the label in its large content viewer.
  const maxFontScale = useFullLineFontScale();
  if (useIsKeyboardVisible()) return null;

  return (
    <View pointerEvents="box-none" className="absolute bottom-0 w-full px-gutter pt-7" style={{ paddingBottom }}>
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.55]}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="flex-row items-center gap-1 rounded-full bg-inverse px-[9px]"
        style={{ height: TAB_BAR_HEIGHT, boxShadow: SHADOWS.floating }}
      >
        <View role="tablist" className="flex-1 flex-row self-stretch">
          {tabs.map(({ key, label, icon }) => {
            const color = key === activeKey ? 'onInverse' : 'onInverseSecondary';
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={key === activeKey}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={() => onSelect(key)}
                className="flex-1 items-center justify-center gap-0.5"
              >
                <Icon icon={icon} color={color} strokeWidth={key === activeKey ? 2.2 : 1.8} />
                <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <AddButton {...addButtonProps} />
      </View>
    </View>
  );
}
