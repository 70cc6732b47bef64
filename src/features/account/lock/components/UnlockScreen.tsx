import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Notice, Text } from '@/components';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { useTranslation } from '@/i18n';
import { useLock } from '../hooks/useLock';
import { UNLOCK_METHOD_ICONS, useUnlockMethod } from '../hooks/useUnlockMethod';
import { PrivacyCover } from './PrivacyCover';

/** Android's back button would otherwise navigate the hidden screens. */
function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const method = useUnlockMethod();
  const controller = useLock();
  const { isActive, isPromptDue, isPromptOpen, outcome } = useStore(controller.state);
  const hasFailed = outcome === 'failed' || outcome === 'lockedOut';

  async function unlockApp(): Promise<void> {
    await controller.authenticateUser({ message: t('lock.prompts.unlock'), cancelLabel: t('common.actions.cancel') });
  }
  const showDuePrompt = useEffectEvent(unlockApp);

  useEffect(() => {
    if (isActive && isPromptDue && !isPromptOpen) void showDuePrompt();
  }, [isActive, isPromptDue, isPromptOpen]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, []);

  return (
    <PrivacyCover>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-between gap-3 px-gutter pt-6">
        <View className="gap-2 px-3.5">
          <Text role="heading" variant="title" align="center">
            {t('lock.title')}
          </Text>
          {!hasFailed && (
            <Text color="secondary" align="center">
              {t('lock.message')}
            </Text>
          )}
        </View>
        {hasFailed && <Notice tint="red" message={t(`lock.errors.${outcome}`)} />}
      </ScrollView>
      <View className="px-gutter pt-3" style={{ paddingBottom }}>
        <Button icon={UNLOCK_METHOD_ICONS[method]} label={t('lock.unlock')} onPress={unlockApp} />
      </View>
    </PrivacyCover>
  );
}
