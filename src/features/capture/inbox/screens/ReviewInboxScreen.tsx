import { getQuotaUsage } from '@safi/core/capture';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement, type ReactNode } from 'react';

import { IconButton, Screen, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';
import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { SetupOffer } from '../../setup/components/pastTexts/SetupOffer';
import { AcceptAllButton } from '../components/AcceptAllButton';
import { EmptyInbox } from '../components/EmptyInbox';
import { InboxOptions } from '../components/InboxOptions';
import { InboxSectionHeader } from '../components/InboxSectionHeader';
import { PairCard } from '../components/PairCard';
import { PasteSheet } from '../components/paste/PasteSheet';
import { QuotaMeter } from '../components/QuotaMeter';
import { UploadedSendersLink } from '../components/UploadedSendersLink';
import { WaitingCapture } from '../components/WaitingCapture';
import { useInbox } from '../hooks/useInbox';
import { useInboxItems, type InboxItem } from '../hooks/useInboxItems';

function renderItem({ item }: { item: InboxItem }): ReactElement {
  if (item.kind === 'header') return <InboxSectionHeader item={item} />;
  if (item.kind === 'pair') return <PairCard key={item.key} suggestion={item.suggestion} />;
  return <WaitingCapture key={item.key} {...item.props} />;
}

export function ReviewInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const now = useNow();
  const syncNow = useSyncNow();
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const inbox = useInbox();
  const items = useInboxItems(inbox);
  const usage = getQuotaUsage(data, now);
  const isQuotaExhausted = usage.remainingCount === 0;
  const openPaste = (): void => setIsPasteOpen(true);

  return (
    <>
      <Screen
        title={t('inbox.title')}
        isScrollable={items.length === 0}
        onRefresh={syncNow}
        actions={
          <>
            <IconButton icon={ClipboardPaste} accessibilityLabel={t('inbox.paste.title')} onPress={openPaste} />
            <InboxOptions />
          </>
        }
        footer={inbox.acceptableCount > 0 && <AcceptAllButton confidentCount={inbox.acceptableCount} />}
      >
        {items.length === 0 ? (
          <>
            <UploadedSendersLink />
            <EmptyInbox onPaste={openPaste} />
            <QuotaMeter usage={usage} />
          </>
        ) : (
          <ScreenList
            data={items}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={renderItem}
            onRefresh={syncNow}
            ListHeaderComponent={
              <>
                <SetupOffer className="mb-2.5" />
                <UploadedSendersLink className="mb-2.5" />
                {isQuotaExhausted && <QuotaMeter usage={usage} className="mb-2.5" />}
              </>
            }
            ListFooterComponent={isQuotaExhausted ? null : <QuotaMeter usage={usage} />}
          />
        )}
      </Screen>
      {isPasteOpen && <PasteSheet onClose={() => setIsPasteOpen(false)} />}
    </>
  );
}
