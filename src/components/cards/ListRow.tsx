import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorRole, Tint } from '../../theme';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { IconCircle } from '../icons/IconCircle';
import { joinClasses } from '../joinClasses';
import { Text } from '../text/Text';

/** From this font scale, `trailing` moves under the title. */
const STACKED_FONT_SCALE = 1.5;

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'className' | 'style'>> {
  title: string;
  titleColor?: ColorRole;
  /** A string, or strings and `Span` elements. */
  subtitle?: ReactNode;
  /** Drawn in an `IconCircle` of `tint`. Use `leading` for anything else. */
  icon?: LucideIcon;
  tint?: Tint;
  leading?: ReactNode;
  /** Static content at the end, such as an amount. */
  trailing?: ReactNode;
  /** Secondary text at the end, such as the current value of a setting. */
  value?: string;
  /** A button at the end. It stays outside the row's own touch target, so screen readers reach it. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** Removes the padding, for a row inside a `Card`. */
  isFlush?: boolean;
  /** Content under the title and `trailing`, such as a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tint,
  leading,
  trailing,
  value,
  control,
  hasChevron,
  isFlush,
  children,
  onPress,
  testID,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  // A wide `trailing` wraps under the title before the title's words would break.
  const canWrap = value === undefined && !hasChevron && !control;
  const lineClasses = joinClasses('flex-row items-center gap-x-3', canWrap && 'flex-wrap');
  const contentClasses = joinClasses(
    'flex-1 flex-row gap-3',
    children ? 'items-start' : 'items-center',
    isFlush ? onPress && 'min-h-11' : 'min-h-[60px] py-2.5',
  );

  const content = (
    <>
      {icon ? <IconCircle icon={icon} tint={tint} /> : leading}
      <View className="flex-1 gap-1.5">
        <View className={isStacked ? 'items-start gap-1' : lineClasses}>
          <View
            className={isStacked ? 'self-stretch' : joinClasses('shrink grow', canWrap ? 'basis-[100px]' : 'basis-0')}
          >
            <Text variant="bodyStrong" color={titleColor} numberOfLines={isStacked ? undefined : 2}>
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          </View>
          {value !== undefined && (
            <Text variant="callout" color="secondary" numberOfLines={1} className={isStacked ? '' : 'max-w-[50%]'}>
              {value}
            </Text>
          )}
          {trailing}
          {hasChevron && !isStacked && <Icon icon={ChevronRight} size={18} color="secondary" />}
        </View>
        {children}
      </View>
    </>
  );

  return (
    <View className={joinClasses('flex-row items-center gap-2', !isFlush && 'px-3.5')}>
      {onPress ? (
        <Touchable testID={testID} onPress={onPress} className={contentClasses} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View testID={testID} className={contentClasses}>
          {content}
        </View>
      )}
      {Boolean(control) && <View className="max-w-[50%] flex-row items-center gap-2">{control}</View>}
    </View>
  );
}
