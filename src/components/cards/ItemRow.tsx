import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole, Tint } from '@/theme';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { IconCircle } from '../icons/IconCircle';
import { joinClasses } from '../joinClasses';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';

/** Under this width, which 200% text leaves on a small phone, the title needs the room of `icon`. */
const MIN_WINDOW_WIDTH_WITH_ICON = 180;
/** `leading` may carry meaning and stays, so there a long word fits only up to this scale. */
const MAX_TITLE_SCALE_BESIDE_LEADING = 1.75;

export interface ItemRowProps extends Partial<Omit<TouchableProps, 'children' | 'className' | 'style'>> {
  title: string;
  titleColor?: ColorRole;
  /** Lifts the limit of two lines, for a title that is a sentence. */
  hasFullTitle?: boolean;
  /** A string, or strings and `Span` elements. */
  subtitle?: ReactNode;
  /** Colours the subtitle and puts a small icon before it. */
  subtitleStatus?: { icon: LucideIcon; color: ColorRole };
  /** Drawn in an `IconCircle` of `tint`. Use `leading` for anything else. */
  icon?: LucideIcon;
  tint?: Tint;
  leading?: ReactNode;
  /** Static content at the end, such as an amount. Under large text it moves below the title. */
  trailing?: ReactNode;
  /** A mark of fixed size, such as a check or a switch. It stays at the end at every text size. */
  accessory?: ReactNode;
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

export function ItemRow({
  title,
  titleColor,
  hasFullTitle,
  subtitle,
  subtitleStatus,
  icon,
  tint,
  leading,
  trailing,
  accessory,
  value,
  control,
  hasChevron,
  isFlush,
  children,
  onPress,
  testID,
  ...touchableProps
}: ItemRowProps): ReactNode {
  const isStacked = useIsStacked();
  const isIconHidden = useIsStacked(MIN_WINDOW_WIDTH_WITH_ICON);
  const maxLineCount = isStacked ? undefined : 2;
  const endMark = hasChevron ? <Icon icon={ChevronRight} size={18} color="secondary" /> : accessory;
  // A wide `trailing` wraps under the title before the title's words would break.
  const canWrap = value === undefined && !endMark && !control;
  const lineClasses = joinClasses('flex-row items-center gap-x-3', canWrap && 'flex-wrap');
  const contentClasses = joinClasses(
    'flex-row gap-3',
    !isStacked && 'flex-1',
    children ? 'items-start' : 'items-center',
    isFlush ? onPress && 'min-h-11' : 'min-h-[60px] py-2.5',
  );

  const content = (
    <>
      {icon ? !isIconHidden && <IconCircle icon={icon} tint={tint} /> : leading}
      <View className="flex-1 gap-1.5">
        <View className={isStacked ? 'items-start gap-1' : lineClasses}>
          <View
            className={isStacked ? 'self-stretch' : joinClasses('shrink grow', canWrap ? 'basis-[100px]' : 'basis-0')}
          >
            <Text
              variant="bodyStrong"
              color={titleColor}
              maxFontSizeMultiplier={isIconHidden && leading ? MAX_TITLE_SCALE_BESIDE_LEADING : undefined}
              numberOfLines={hasFullTitle ? undefined : maxLineCount}
            >
              {title}
            </Text>
            {subtitleStatus ? (
              <View className="flex-row items-center gap-1">
                <Icon icon={subtitleStatus.icon} size={13} color={subtitleStatus.color} />
                <Text variant="caption" color={subtitleStatus.color} className="shrink">
                  {subtitle}
                </Text>
              </View>
            ) : (
              Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>
            )}
          </View>
          {value !== undefined && (
            <Text
              variant="callout"
              color="secondary"
              numberOfLines={maxLineCount}
              align={isStacked ? 'start' : 'end'}
              className={isStacked ? 'max-w-full' : 'max-w-[50%]'}
            >
              {value}
            </Text>
          )}
          {trailing}
          {!isStacked && endMark}
        </View>
        {children}
      </View>
      {isStacked && endMark}
    </>
  );

  return (
    <View className={joinClasses(!isStacked && 'flex-row items-center gap-2', !isFlush && 'px-3.5')}>
      {onPress ? (
        <Touchable testID={testID} onPress={onPress} className={contentClasses} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View testID={testID} className={contentClasses}>
          {content}
        </View>
      )}
      {Boolean(control) && (
        <View
          className={joinClasses(
            'flex-row items-center gap-2',
            isStacked ? 'flex-wrap justify-end pb-2.5' : 'max-w-[50%]',
          )}
        >
          {control}
        </View>
      )}
    </View>
  );
}
