import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AcceptingSectionProps } from './cardProps';
import { CardStatusPill } from './CardStatusPill';

interface CardActionsProps extends AcceptingSectionProps {
  onDiscard: () => Promise<void>;
}

export function CardActions({ capture, review, onAccept, onDiscard }: CardActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openPro } = useProFeature('unlimitedCapture');
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <CardStatusPill review={review} />
      <View className="grow flex-row items-center justify-end gap-1">
        <IconButton icon={X} accessibilityLabel={t('common.actions.discard')} onPress={onDiscard} />
        {review.isOverLimit ? (
          <Button size="small" label={t('common.actions.seePro')} onPress={openPro} />
        ) : (
          <>
            <IconButton
              icon={Pencil}
              accessibilityLabel={t('common.actions.edit')}
              onPress={() => navigation.navigate('CaptureEdit', { captureId: capture.id })}
            />
            <Button size="small" label={t('inbox.accept')} onPress={onAccept} />
          </>
        )}
      </View>
    </View>
  );
}
