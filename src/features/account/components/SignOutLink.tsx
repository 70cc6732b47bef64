import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useSession } from '@/session';

/** Names the signed-in account, for the screens that come before Settings is reachable. */
export function SignOutLink({ onPress }: { onPress: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2">
      <Text variant="caption" numberOfLines={1} className="shrink">
        {user?.email}
      </Text>
      <LinkButton label={t('account.signOut.action')} onPress={onPress} />
    </View>
  );
}
