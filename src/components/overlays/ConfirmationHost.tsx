import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';
import { settleConfirmation, useConfirmationStore } from './confirmationStore';
import { LayerPortal } from './LayerPortal';
import { LayerTitle } from './LayerTitle';

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const { pending } = useConfirmationStore();
  if (!pending) return null;

  return (
    <LayerPortal placement="center" onRequestClose={() => settleConfirmation(undefined)}>
      <View
        role="alertdialog"
        accessibilityLabel={pending.title}
        className="max-h-[85%] w-[86%] max-w-sm self-center rounded-sheet border border-border bg-card"
      >
        <ScrollView bounces={false} contentContainerClassName="gap-2 p-5">
          <LayerTitle title={pending.title} />
          {pending.message !== undefined && <Text color="secondary">{pending.message}</Text>}
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => settleConfirmation(true)}
            className="mt-3"
          />
          <Button
            label={pending.cancelLabel ?? t('common.actions.cancel')}
            variant="tonal"
            onPress={() => settleConfirmation(false)}
          />
        </ScrollView>
      </View>
    </LayerPortal>
  );
}
