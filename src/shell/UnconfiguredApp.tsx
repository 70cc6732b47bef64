import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card, EmptyMessage, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { loadPreferences } from '@/preferences';
import type { DeviceServices } from '@/services/deviceServices';
import { ThemeProvider } from '@/theme';

interface UnconfiguredAppProps {
  services: DeviceServices;
  missingVariableNames: readonly string[];
}

/** Replaces `App` in a build that lacks required settings. A release build would show no message for a thrown error. */
export function UnconfiguredApp({ services, missingVariableNames }: UnconfiguredAppProps): ReactNode {
  const { t } = useTranslation();
  const { storage, deviceInfo, systemUi } = services;

  useEffect(() => {
    void loadPreferences(storage, deviceInfo.getLanguageCode()).then(() => systemUi.hideSplash());
  }, [storage, deviceInfo, systemUi]);

  return (
    <ThemeProvider systemUi={systemUi}>
      <ScrollView contentContainerClassName="grow justify-center px-gutter py-12">
        <View>
          <EmptyMessage
            icon={Wrench}
            tint="amber"
            title={t('account.unconfigured.title')}
            message={t('account.unconfigured.message')}
          />
          <Card className="gap-1 self-center">
            {missingVariableNames.map((name) => (
              <Text key={name} variant="bodyStrong" align="center">
                {name}
              </Text>
            ))}
          </Card>
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}
