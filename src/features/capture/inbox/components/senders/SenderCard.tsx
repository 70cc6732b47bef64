import type { UnlistedSender } from '@safi/core/capture';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, HighlightedText, ItemRow, LinkButton, requestConfirmation, ScreenList, Sheet, Text } from '@/components';
import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useFormatter, useTranslation } from '@/i18n';
import { useSenderActions } from '../../hooks/useSenderActions';
import { AnswerButtons } from '../question/AnswerButtons';

const STATUS_ICONS = {
  unconfirmed: { icon: ShieldQuestionMark, tint: 'amber' },
  airtime: { icon: Smartphone, tint: 'amber' },
  confirmed: { icon: Landmark, tint: 'blue' },
} as const;

interface SenderTextsSheetProps extends Pick<UnlistedSender, 'captures'> {
  name: string;
  onClose: () => void;
}

function SenderTextsSheet({ name, captures, onClose }: SenderTextsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const subtitle = t('senders.textCount', { count: captures.length });
  return (
    <Sheet isOpen isScrollable={false} title={name} subtitle={subtitle} onClose={onClose}>
      <ScreenList
        data={captures}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="gap-1 pb-3">
            <Text variant="caption">{formatInstant(item.receivedAt)}</Text>
            <HighlightedText text={item.rawText} surface="tonal" />
          </View>
        )}
      />
    </Sheet>
  );
}

export function SenderCard({ sender, status, captures }: UnlistedSender): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const { confirmSender, muteSender } = useSenderActions();
  const name = useCaptureLabels().formatSender(sender);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function eraseTexts(): Promise<void> {
    const count = captures.filter(({ state }) => state === 'posted').length;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('senders.confirmTitle', { name }),
        message: t('senders.confirmMessage', { count }),
        confirmLabel: t('senders.confirmErase'),
        isDestructive: true,
      }));
    if (isConfirmed) await muteSender(sender);
  }

  const answers = [
    { label: t('senders.yes'), onPress: () => confirmSender(sender) },
    { label: t('senders.no'), onPress: eraseTexts },
  ];

  return (
    <Card className="mb-2.5 gap-2.5">
      <ItemRow
        isFlush
        {...STATUS_ICONS[status]}
        title={name}
        subtitle={formatDetails(t(`senders.statuses.${status}`), t('senders.textCount', { count: captures.length }))}
        control={<LinkButton label={t('senders.showTexts')} onPress={() => setIsSheetOpen(true)} />}
      />
      <HighlightedText text={captures[0]?.rawText ?? ''} numberOfLines={3} />
      {status === 'unconfirmed' && <Text variant="bodyStrong">{t('senders.prompt')}</Text>}
      <AnswerButtons
        answers={status === 'unconfirmed' ? answers : [{ label: t('senders.erase'), onPress: eraseTexts }]}
      />
      {isSheetOpen && <SenderTextsSheet name={name} captures={captures} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
