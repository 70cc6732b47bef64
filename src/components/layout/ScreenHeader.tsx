import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { IconButton } from '../controls/IconButton';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { FontScaleLimit, useFontScale } from '../text/fontScale';
import { Text } from '../text/Text';
import { chooseTitleVariant } from './chooseTitleVariant';

/** A header does not scroll, so it leaves the height to the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title?: string;
  /** A small line above the title. */
  overline?: string;
  /** `back` is an arrow at the start, `close` a cross at the end. */
  backButton?: 'back' | 'close' | 'none';
  onBack?: AsyncHandler;
  /** Icon buttons, chips or pills at the end. */
  actions?: ReactNode;
}

function HeaderTitle({ title, overline }: { title: string; overline?: string }): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const variant = chooseTitleVariant(title, { width: width / useFontScale(), hasOverline: overline !== undefined });
  return (
    // A hidden screen reports a width of 0.
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {overline !== undefined && (
        <Text variant="caption" numberOfLines={1}>
          {overline}
        </Text>
      )}
      {title !== '' && (
        <Text role="heading" variant={variant} numberOfLines={variant === 'bodyStrong' ? 4 : 2}>
          {title}
        </Text>
      )}
    </View>
  );
}

export function ScreenHeader({
  title = '',
  overline,
  backButton = 'back',
  onBack,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const hasBackButton = onBack !== undefined && backButton !== 'none';
  if (!title && !hasBackButton && !actions) return null;

  return (
    <View className="min-h-[62px] flex-row items-center gap-2 px-gutter pb-3 pt-1.5">
      {hasBackButton && backButton === 'back' && (
        <IconButton
          icon={ArrowLeft}
          accessibilityLabel={t('common.actions.back')}
          onPress={onBack}
          className="me-0.5"
        />
      )}
      <FontScaleLimit maxScale={MAX_HEADER_FONT_SCALE}>
        <HeaderTitle title={title} overline={overline} />
        {actions}
      </FontScaleLimit>
      {hasBackButton && backButton === 'close' && (
        <IconButton icon={X} accessibilityLabel={t('common.actions.close')} onPress={onBack} />
      )}
    </View>
  );
}
