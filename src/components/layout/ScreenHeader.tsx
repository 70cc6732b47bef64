import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { FontScaleLimit } from '../text/fontScale';
import { Text } from '../text/Text';
import { useIsStacked } from './useIsStacked';

/** A header does not scroll, so it leaves the height to the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;
const MAX_LARGE_TITLE_LENGTH = 18;
const NARROW_WINDOW_WIDTH = 350;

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

export function ScreenHeader({
  title = '',
  overline,
  backButton = 'back',
  onBack,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const smallVariant = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'bodyStrong' : 'heading';
  const largeVariant = useIsStacked() ? 'heading' : 'title';
  const hasBackButton = onBack !== undefined && backButton !== 'none';
  if (!title && !hasBackButton && !actions) return null;
  const isTitleLarge = overline === undefined && title.length <= MAX_LARGE_TITLE_LENGTH;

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
        <View className="flex-1">
          {overline !== undefined && (
            <Text variant="caption" numberOfLines={1}>
              {overline}
            </Text>
          )}
          {title !== '' && (
            <Text role="heading" variant={isTitleLarge ? largeVariant : smallVariant} numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </FontScaleLimit>
      {hasBackButton && backButton === 'close' && (
        <IconButton icon={X} accessibilityLabel={t('common.actions.close')} onPress={onBack} />
      )}
    </View>
  );
}
