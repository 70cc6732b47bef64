import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_VIEW_SIZE } from './logoShape';

export function Logo({ size = 52 }: { size?: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" accessibilityLabel={t('common.appName')}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}`}>
        <Rect width={LOGO_VIEW_SIZE} height={LOGO_VIEW_SIZE} rx={LOGO_CORNER_RADIUS} fill={colors.primary} />
        <Path d={LOGO_PATH} fill={colors.onPrimary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
