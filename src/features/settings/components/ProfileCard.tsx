import type { Profile } from '@safi/core/records';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, Icon, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

function ProfileAvatar({ displayName }: Pick<Profile, 'displayName'>): ReactNode {
  const [initial] = displayName.toUpperCase();
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-onPrimary opacity-20" />
      {initial ? (
        <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {initial}
        </Text>
      ) : (
        <Icon icon={User} size={24} color="onPrimary" />
      )}
    </View>
  );
}

interface ProfileCardProps extends Pick<Profile, 'displayName' | 'email'> {
  onEdit?: () => void;
}

export function ProfileCard({ displayName, email, onEdit }: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const isStacked = useIsStacked();

  return (
    <GradientCard
      accessibilityLabel={onEdit && formatDetails(displayName, email, t('settings.profile.edit'))}
      className="flex-row items-center gap-3.5"
      onPress={onEdit}
    >
      {!isStacked && <ProfileAvatar displayName={displayName} />}
      <View className="flex-1">
        <Text variant="heading" color="onPrimary" numberOfLines={3}>
          {displayName || t('settings.profile.name')}
        </Text>
        <Text variant="callout" color="onPrimary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      {onEdit && <Icon icon={Pencil} size={18} color="onPrimary" />}
    </GradientCard>
  );
}
