import Flame from 'lucide-react-native/icons/flame';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, StatusPill, Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Below this width in text units, the streak shows only its number and leaves the room to the greeting. */
const MIN_STREAK_LABEL_WIDTH = 360;

interface HeaderActionsProps {
  displayName: string;
  streakDayCount: number;
}

export function HeaderActions({ displayName, streakDayCount }: HeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [initial] = displayName.trim().toUpperCase();
  const days = t('common.dates.dayCount', { count: streakDayCount });
  const isCompact = width / fontScale < MIN_STREAK_LABEL_WIDTH;

  return (
    <>
      {streakDayCount > 0 && (
        <View accessible accessibilityLabel={t('home.streak', { days })}>
          <StatusPill label={isCompact ? String(streakDayCount) : days} tint="amber" icon={Flame} />
        </View>
      )}
      <Touchable
        accessibilityLabel={t('home.openSettings')}
        onPress={() => navigation.navigate('Settings')}
        className="h-11 w-11 items-center justify-center rounded-full bg-tonal"
      >
        {initial ? (
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
            {initial}
          </Text>
        ) : (
          <Icon icon={User} />
        )}
      </Touchable>
    </>
  );
}
