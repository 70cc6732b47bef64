import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { getFontFamily } from '@/theme/fonts';
import type { QuickAction } from '../../quickActions';
import type { WidgetFigure, WidgetMessage, WidgetRow } from '../../widgetSnapshot';
import {
  Bar,
  BAR_HEIGHT,
  IconCircle,
  Label,
  LabelPair,
  LINE_HEIGHT,
  Row,
  type LayoutProps,
  type WidgetLayout,
} from './widgetPrimitives';

const ROW_GAP = 8;
const ROW_HEIGHT = ROW_GAP + LINE_HEIGHT + BAR_HEIGHT;
const COLUMN_HEIGHT = 24;
const MIN_COLUMN_HEIGHT = 4;
const MAX_AMOUNT_HEIGHT = 50;
const CAPTION_HEIGHT = 18;
const MIN_WIDE_BODY_WIDTH = 240;
const MIN_TALL_BODY_HEIGHT = 92;

function getBodyStyle(layout: WidgetLayout): FlexWidgetStyle {
  return { width: 'match_parent', height: layout.bodyHeight };
}

function Columns({ layout, ratios }: LayoutProps & { ratios: number[] }): ReactElement {
  return (
    <Row layout={layout} style={{ height: COLUMN_HEIGHT, alignItems: 'flex-end', flexGap: 4 }}>
      {ratios.map((ratio, index) => (
        <FlexWidget
          key={index}
          style={{
            flex: 1,
            height: Math.max(MIN_COLUMN_HEIGHT, Math.round(COLUMN_HEIGHT * ratio)),
            borderRadius: 3,
            backgroundColor: index === ratios.length - 1 ? layout.palette.accent : layout.palette.track,
          }}
        />
      ))}
    </Row>
  );
}

export function FigureBody({ layout, figure }: LayoutProps & { figure: WidgetFigure }): ReactElement {
  const { bodyWidth, bodyHeight } = layout;
  const isWide = bodyWidth >= MIN_WIDE_BODY_WIDTH;
  return (
    <FlexWidget style={{ ...getBodyStyle(layout), justifyContent: 'flex-end', flexGap: ROW_GAP / 2 }}>
      <Label
        layout={layout}
        text={figure.amount}
        isBold
        style={{
          width: 'match_parent',
          height: Math.min(MAX_AMOUNT_HEIGHT, Math.floor(bodyHeight * 0.4)),
          fontSize: 34,
          fontFamily: getFontFamily('ltr', 'semibold'),
          adjustsFontSizeToFit: true,
        }}
      />
      {figure.columnRatios && bodyHeight >= MIN_TALL_BODY_HEIGHT ? (
        <Columns layout={layout} ratios={figure.columnRatios} />
      ) : (
        <Bar layout={layout} ratio={figure.ratio} tone="accent" />
      )}
      <LabelPair layout={layout} trailingText={isWide ? figure.detail : undefined}>
        <Label
          layout={layout}
          text={figure.caption}
          style={isWide ? undefined : { width: 'match_parent', height: CAPTION_HEIGHT, adjustsFontSizeToFit: true }}
        />
      </LabelPair>
    </FlexWidget>
  );
}

/** Draws only the rows that fit whole. */
export function RowsBody({ layout, rows }: LayoutProps & { rows: WidgetRow[] }): ReactElement {
  const rowCount = Math.max(0, Math.floor(layout.bodyHeight / ROW_HEIGHT));
  return (
    <FlexWidget style={getBodyStyle(layout)}>
      {rows.slice(0, rowCount).map(({ name, value, ratio, tone }, index) => (
        <FlexWidget
          key={index}
          style={{
            width: 'match_parent',
            height: Math.floor(layout.bodyHeight / rowCount),
            justifyContent: 'center',
          }}
        >
          <LabelPair layout={layout} trailingText={value}>
            <Label layout={layout} text={name} style={{ color: layout.palette.foreground, fontSize: 13 }} />
          </LabelPair>
          <Bar layout={layout} ratio={ratio} tone={tone} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function ActionsBody({ layout, actions }: LayoutProps & { actions: QuickAction[] }): ReactElement {
  const iconSize = Math.min(52, layout.bodyHeight - LINE_HEIGHT - ROW_GAP);
  return (
    <Row layout={layout} style={getBodyStyle(layout)}>
      {actions.map(({ name, title, shortTitle, url }) => (
        <FlexWidget
          key={name}
          clickAction="OPEN_URI"
          clickActionData={{ uri: url }}
          accessibilityLabel={title}
          style={{ width: Math.floor(layout.bodyWidth / actions.length), alignItems: 'center' }}
        >
          <IconCircle layout={layout} icon={name} size={iconSize} />
          <FlexWidget style={{ height: LINE_HEIGHT, justifyContent: 'flex-end' }}>
            <Label layout={layout} text={shortTitle} style={{ color: layout.palette.foreground }} />
          </FlexWidget>
        </FlexWidget>
      ))}
    </Row>
  );
}

export function MessageBody({ layout, message }: LayoutProps & { message: WidgetMessage }): ReactElement {
  return (
    <FlexWidget style={{ ...getBodyStyle(layout), alignItems: 'center', justifyContent: 'center', flexGap: 6 }}>
      {layout.bodyHeight >= MIN_TALL_BODY_HEIGHT && <IconCircle layout={layout} icon={message.icon} size={40} />}
      <Label layout={layout} text={message.text} maxLines={3} style={{ textAlign: 'center' }} />
    </FlexWidget>
  );
}
