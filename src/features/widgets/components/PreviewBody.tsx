import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit, Icon, joinClasses, ProgressBar, Text, useIsStacked } from '@/components';
import type { WidgetBody, WidgetFigure, WidgetRow, WidgetTone } from '@/services/widgetSnapshot';
import { getFontFamily, type Tint } from '@/theme';
import { WIDGET_ICONS } from '../widgetIcons';

const TONE_TINTS: Record<WidgetTone, Tint> = { accent: 'blue', ok: 'green', warning: 'amber', over: 'red' };
const AMOUNT_FONT_SIZE = 32;
const STACKED_AMOUNT_FONT_SIZE = 48;
const LINE_HEIGHT_RATIO = 1.25;
/** The width of a digit as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.6;
const BIDI_ISOLATES = /[\u2066-\u2069]/g;

function FigurePreview({ figure, isHero }: { figure: WidgetFigure; isHero: boolean }): ReactNode {
  const { amount, caption, ratio, columnRatios } = figure;
  const [width, setWidth] = useState(0);
  const fittedFontSize = width / (amount.replace(BIDI_ISOLATES, '').length * DIGIT_WIDTH_RATIO);
  const maxFontSize = useIsStacked() ? STACKED_AMOUNT_FONT_SIZE : AMOUNT_FONT_SIZE;
  const fontSize = width > 0 ? Math.min(maxFontSize, fittedFontSize) : maxFontSize;

  return (
    <View className="grow justify-end gap-1.5" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text
        variant="display"
        color={isHero ? 'onPrimary' : 'foreground'}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: maxFontSize * LINE_HEIGHT_RATIO, fontFamily: getFontFamily('ltr', 'semibold') }}
      >
        {amount}
      </Text>
      {columnRatios ? (
        <View className="h-6 flex-row items-end gap-1">
          {columnRatios.map((columnRatio, index) => (
            <View
              key={index}
              className={joinClasses(
                'min-h-1 flex-1 rounded-[3px]',
                index === columnRatios.length - 1 ? 'bg-primary' : 'bg-track',
              )}
              style={{ height: `${columnRatio * 100}%` }}
            />
          ))}
        </View>
      ) : (
        <View className="h-6 justify-end">
          <ProgressBar ratio={ratio} tint={isHero ? 'onPrimary' : 'blue'} accessibilityLabel={caption} />
        </View>
      )}
      <Text variant="micro" weight="regular" color={isHero ? 'onPrimary' : 'secondary'}>
        {caption}
      </Text>
    </View>
  );
}

function RowPreview({ name, value, ratio, tone }: WidgetRow): ReactNode {
  const isStacked = useIsStacked();
  return (
    <View className="gap-1">
      <View className={joinClasses(!isStacked && 'flex-row items-center gap-2')}>
        <Text variant="label" weight="regular" numberOfLines={1} className={joinClasses(!isStacked && 'flex-1')}>
          {name}
        </Text>
        <Text variant="caption" className={joinClasses(!isStacked && 'max-w-[70%]')}>
          {value}
        </Text>
      </View>
      <ProgressBar ratio={ratio} tint={TONE_TINTS[tone]} accessibilityLabel={name} />
    </View>
  );
}

/** The row count of a medium widget. */
const PREVIEW_ROW_COUNT = 3;

export function PreviewBody({ body, isHero }: { body: WidgetBody; isHero: boolean }): ReactNode {
  if ('figure' in body) return <FigurePreview figure={body.figure} isHero={isHero} />;
  if ('rows' in body)
    return body.rows.slice(0, PREVIEW_ROW_COUNT).map((row, index) => <RowPreview key={index} {...row} />);
  if ('actions' in body) {
    return (
      <View className="grow flex-row items-center">
        {body.actions.map(({ name, shortTitle }) => (
          <View key={name} className="flex-1 items-center gap-1.5">
            <View className="rounded-full bg-primarySoft p-3.5">
              <Icon icon={WIDGET_ICONS[name]} size={24} color="link" />
            </View>
            <FontScaleLimit maxScale={1.2}>
              <Text variant="caption" color="foreground" align="center">
                {shortTitle}
              </Text>
            </FontScaleLimit>
          </View>
        ))}
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center gap-1.5">
      <View className={joinClasses('rounded-full p-2.5', isHero ? 'bg-onPrimaryTrack' : 'bg-primarySoft')}>
        <Icon icon={WIDGET_ICONS[body.message.icon]} size={20} color={isHero ? 'onPrimary' : 'link'} />
      </View>
      <Text variant="caption" color={isHero ? 'onPrimary' : 'secondary'} align="center">
        {body.message.text}
      </Text>
    </View>
  );
}
