import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { createSessionController } from './sessionController';
import { SessionContext } from './useSession';

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const [controller] = useState(() => createSessionController(services));
  const phase = useStore(controller.state, (state) => state.phase);

  useEffect(() => controller.startSession(), [controller]);

  if (phase === 'ready') return <SessionContext value={controller}>{children}</SessionContext>;
  return (
    <View className="flex-1 items-center justify-center bg-background">
      {phase === 'ending' && <ActivityIndicator color={colors.link} accessibilityLabel={t('common.states.loading')} />}
    </View>
  );
}
