import type { ReactElement } from 'react';
import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import { RADII, type ColorScheme } from '@/theme/tokens';
import { getCurrentEntry, type WidgetContent, type WidgetKind, type WidgetSnapshot } from '../../widgetSnapshot';
import { ActionsBody, FigureBody, MessageBody, RowsBody } from './widgetBodies';
import { Label, LabelPair, LINE_HEIGHT, type LayoutProps, type WidgetLayout } from './widgetPrimitives';

const PADDING = 14;
/** A narrower widget has less padding and no subtitle, so that its title fits. */
const MIN_REGULAR_WIDTH = 148;
const NARROW_PADDING = 10;

function Body({ content, layout }: LayoutProps & { content: WidgetContent }): ReactElement {
  if ('figure' in content) return <FigureBody figure={content.figure} layout={layout} />;
  if ('rows' in content) return <RowsBody rows={content.rows} layout={layout} />;
  if ('actions' in content) return <ActionsBody actions={content.actions} layout={layout} />;
  return <MessageBody message={content.message} layout={layout} />;
}

function Frame({ content, layout }: LayoutProps & { content: WidgetContent }): ReactElement {
  const { backgroundStart, backgroundEnd } = layout.palette;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.summary}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: layout.isNarrow ? NARROW_PADDING : PADDING,
        borderRadius: RADII.sheet,
        backgroundGradient: { from: backgroundStart, to: backgroundEnd, orientation: 'TL_BR' },
      }}
    >
      <LabelPair layout={layout} trailingText={layout.isNarrow ? undefined : content.subtitle}>
        <Label layout={layout} text={content.title} isBold />
      </LabelPair>
      <Body content={content} layout={layout} />
    </FlexWidget>
  );
}

/** The library calls these components as plain functions: they can use no hook, context or fragment. */
export function renderAndroidWidget(
  snapshot: WidgetSnapshot,
  { widgetName, width, height }: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
  now: number,
): Record<ColorScheme, ReactElement> {
  const content = getCurrentEntry(snapshot, now).widgets[widgetName as WidgetKind];
  const isNarrow = width < MIN_REGULAR_WIDTH;
  const padding = isNarrow ? NARROW_PADDING : PADDING;
  const getLayout = (colorScheme: ColorScheme): WidgetLayout => ({
    palette: snapshot.palettes[content.isHero ? 'hero' : colorScheme],
    direction: snapshot.direction,
    isNarrow,
    bodyWidth: width - 2 * padding,
    bodyHeight: height - 2 * padding - LINE_HEIGHT,
  });
  return {
    light: <Frame content={content} layout={getLayout('light')} />,
    dark: <Frame content={content} layout={getLayout('dark')} />,
  };
}
