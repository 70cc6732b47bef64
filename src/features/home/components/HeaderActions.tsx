import Flame from 'lucide-react-native/icons/flame';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, StatusPill, Text, Touchable, useIsStacked } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface HeaderActionsProps {
  displayName: string;
  streakDayCount: number;
}

export function HeaderActions({ displayName, streakDayCount }: HeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsStacked(375);
  const [initial] = displayName.trim().toUpperCase();
  const days = t('common.dates.dayCount', { count: streakDayCount });

  return (
    <>
      {streakDayCount > 0 && (
        <View accessible accessibilityLabel={t('home.streak', { days })}>
          <StatusPill label={isNarrow ? String(streakDayCount) : days} tint="amber" icon={Flame} />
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
