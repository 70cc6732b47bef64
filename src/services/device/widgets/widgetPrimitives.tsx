import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { getScriptDirection, type Direction } from '@/i18n/bidi';
import { getFontFamily } from '@/theme/fonts';
import type { WidgetIconName, WidgetPalette, WidgetTone } from '../../widgetSnapshot';
import { buildIconSvg } from './widgetIcons';

export const LINE_HEIGHT = 22;
export const BAR_HEIGHT = 6;

/** Sizes are in dp, and exclude the padding and the header. */
export interface WidgetLayout {
  palette: WidgetPalette;
  direction: Direction;
  isNarrow: boolean;
  bodyWidth: number;
  bodyHeight: number;
}

export interface LayoutProps {
  layout: WidgetLayout;
}

interface RowProps extends LayoutProps {
  style?: FlexWidgetStyle;
  children: ReactElement[];
}

/** The library always lays out from left to right, so a right-to-left row reverses its children. */
export function Row({ layout, style, children }: RowProps): ReactElement {
  return (
    <FlexWidget style={{ flexDirection: 'row', width: 'match_parent', alignItems: 'center', ...style }}>
      {layout.direction === 'rtl' ? [...children].reverse() : children}
    </FlexWidget>
  );
}

interface LabelProps extends LayoutProps {
  text: string;
  isBold?: boolean;
  maxLines?: number;
  style?: TextWidgetStyle;
}

/** Font scaling is off, because the row count is calculated from fixed heights. */
export function Label({ layout, text, isBold, maxLines = 1, style }: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate={style?.adjustsFontSizeToFit ? undefined : 'END'}
      allowFontScaling={false}
      style={{
        color: isBold ? layout.palette.foreground : layout.palette.secondary,
        fontSize: isBold ? 13 : 12,
        fontFamily: getFontFamily(getScriptDirection(text) ?? layout.direction, isBold ? 'semibold' : 'regular'),
        textAlign: layout.direction === 'rtl' ? 'right' : 'left',
        ...style,
      }}
    />
  );
}

interface LabelPairProps extends LayoutProps {
  trailingText?: string;
  children: ReactElement;
}

/** One line on which `children` is truncated before `trailingText` is. */
export function LabelPair({ layout, trailingText = '', children }: LabelPairProps): ReactElement {
  return (
    <Row layout={layout} style={{ height: LINE_HEIGHT, flexGap: trailingText ? 6 : 0 }}>
      <FlexWidget style={{ flex: 1, alignItems: layout.direction === 'rtl' ? 'flex-end' : 'flex-start' }}>
        {children}
      </FlexWidget>
      <Label layout={layout} text={trailingText} />
    </Row>
  );
}

export function Bar({ layout, ratio, tone }: LayoutProps & { ratio: number; tone: WidgetTone }): ReactElement {
  const { palette, bodyWidth } = layout;
  const shape = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  return (
    <Row layout={layout} style={{ ...shape, backgroundColor: palette.track }}>
      <FlexWidget style={{ ...shape, width: Math.round(bodyWidth * ratio), backgroundColor: palette[tone] }} />
      <FlexWidget style={{ flex: 1 }} />
    </Row>
  );
}

export function IconCircle({ layout, icon, size }: LayoutProps & { icon: WidgetIconName; size: number }): ReactElement {
  const { accent, accentSoft } = layout.palette;
  return (
    <FlexWidget style={{ padding: size / 4, borderRadius: size / 2, backgroundColor: accentSoft }}>
      <SvgWidget svg={buildIconSvg(icon, accent)} style={{ width: size / 2, height: size / 2 }} />
    </FlexWidget>
  );
}
