import { groupBy } from '@safi/core/primitives';
import type { Capture, Draft } from '@safi/core/records';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';

import { ItemRow, LinkButton, Sheet, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { PagedRowGroup } from '@/shared';
import { TextsSheet } from './TextsSheet';

interface OtherSendersProps {
  captures: readonly Draft<Capture>[];
  onConfirm: (sender: string) => void;
}

/** Says how many texts set-up leaves alone, and lets the user name a bank among their senders. */
export function OtherSenders({ captures, onConfirm }: OtherSendersProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [openSender, setOpenSender] = useState<string>();
  const capturesBySender = groupBy(captures, ({ sender }) => sender);
  const getTitle = (sender: string): string => sender || t('moneySetup.otherSenders.unnamed');

  return (
    <>
      <Touchable className="-my-2 min-h-11 justify-center" onPress={() => setIsOpen(true)}>
        <Text variant="caption" align="center" className="underline">
          {t('moneySetup.otherSenders.count', { count: captures.length })}
        </Text>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('moneySetup.otherSenders.title')}
        subtitle={t('moneySetup.otherSenders.subtitle')}
      >
        <PagedRowGroup
          items={[...capturesBySender]}
          renderItem={([sender, { length }]) => (
            <ItemRow
              key={sender}
              icon={MessageSquare}
              title={getTitle(sender)}
              subtitle={t('moneySetup.textCount', { count: length })}
              control={
                sender !== '' && (
                  <LinkButton label={t('moneySetup.otherSenders.confirm')} onPress={() => onConfirm(sender)} />
                )
              }
              onPress={() => setOpenSender(sender)}
            />
          )}
        />
      </Sheet>
      {openSender !== undefined && (
        <TextsSheet
          title={getTitle(openSender)}
          captures={capturesBySender.get(openSender) ?? []}
          onClose={() => setOpenSender(undefined)}
        />
      )}
    </>
  );
}
