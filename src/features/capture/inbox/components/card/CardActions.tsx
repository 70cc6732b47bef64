import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AcceptingSectionProps } from './cardProps';
import { CardStatusPill } from './CardStatus';

function PrimaryButton({ capture, review, onAccept }: AcceptingSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openPro } = useProFeature('unlimitedCapture');

  if (review.isOverLimit) return <Button size="small" label={t('common.actions.seePro')} onPress={openPro} />;
  if (review.question?.kind === 'unreadable') {
    return (
      <Button
        size="small"
        label={t('inbox.card.teach')}
        onPress={() => navigation.navigate('TeachFormat', { captureId: capture.id })}
      />
    );
  }
  if (review.question) return null;
  return (
    <Button
      size="small"
      variant={review.isFromUnknownSender ? 'tonal' : 'primary'}
      label={t('inbox.accept')}
      onPress={onAccept}
    />
  );
}

export function CardActions({
  onDiscard,
  ...sectionProps
}: AcceptingSectionProps & { onDiscard: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { capture, review } = sectionProps;
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <CardStatusPill review={review} />
      <View className="grow flex-row items-center justify-end gap-1">
        <IconButton icon={X} accessibilityLabel={t('common.actions.discard')} onPress={onDiscard} />
        {capture.parsed && !review.isOverLimit && (
          <IconButton
            icon={Pencil}
            accessibilityLabel={t('common.actions.edit')}
            onPress={() => navigation.navigate('CaptureEdit', { captureId: capture.id })}
          />
        )}
        <PrimaryButton {...sectionProps} />
      </View>
    </View>
  );
}
