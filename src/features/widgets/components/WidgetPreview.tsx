import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, GradientCard, joinClasses, StatusPill, Text } from '@/components';
import { receiveLinkUrl } from '@/features/quickAdd';
import { useTranslation } from '@/i18n';
import type { WidgetBody, WidgetContent } from '@/services/widgetSnapshot';
import { WIDGET_ICONS } from '../widgetIcons';
import { PreviewBody } from './PreviewBody';

interface WidgetPreviewProps {
  content: WidgetContent;
  /** Replaces the body of a locked widget. */
  sample?: WidgetBody;
}

/** Draws a widget's content with the app's components. A press does what a tap on the widget does. */
export function WidgetPreview({ content, sample }: WidgetPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { title, subtitle, summary, url, isHero = false } = content;
  const Surface = isHero ? GradientCard : Card;

  return (
    <Surface
      onPress={() => receiveLinkUrl(url)}
      accessibilityLabel={t('widgets.gallery.previewLabel', { name: title, summary })}
      className="grow !rounded-hero !p-3.5"
    >
      <View className={joinClasses('grow gap-2', !sample && !('rows' in content) && 'min-h-[124px]')}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <Text variant="label" color={isHero ? 'onPrimary' : 'foreground'}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color={isHero ? 'onPrimary' : 'secondary'}>
              {subtitle}
            </Text>
          )}
          {sample && <StatusPill label={summary} icon={WIDGET_ICONS.lock} tint="blue" />}
        </View>
        <PreviewBody body={sample ?? content} isHero={isHero} />
      </View>
    </Surface>
  );
}
