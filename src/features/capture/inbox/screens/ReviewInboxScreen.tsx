import {
  countConfidentCaptures,
  getQuotaUsage,
  listPairSuggestions,
  listWaitingCaptures,
  type PairSuggestion,
} from '@safi/core/capture';
import type { Capture } from '@safi/core/records';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { IconButton, Screen, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';
import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { AcceptAllButton } from '../components/AcceptAllButton';
import { CaptureCard } from '../components/card/CaptureCard';
import { EmptyInbox } from '../components/EmptyInbox';
import { InboxOptions } from '../components/InboxOptions';
import { PairCard } from '../components/PairCard';
import { PasteSheet } from '../components/paste/PasteSheet';
import { QuotaMeter } from '../components/QuotaMeter';

type InboxItem = Capture | PairSuggestion;

function getItemKey(item: InboxItem): string {
  return 'credit' in item ? item.credit.id : item.id;
}

function renderItem({ item }: { item: InboxItem }): ReactElement {
  const key = getItemKey(item);
  return 'credit' in item ? <PairCard key={key} suggestion={item} /> : <CaptureCard key={key} capture={item} />;
}

export function ReviewInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const now = useNow();
  const syncNow = useSyncNow();
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const items = useMemo(() => [...listPairSuggestions(data, now), ...listWaitingCaptures(data)], [data, now]);
  const confidentCount = useMemo(() => countConfidentCaptures(data, now), [data, now]);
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
        footer={confidentCount > 0 && <AcceptAllButton confidentCount={confidentCount} />}
      >
        {items.length === 0 ? (
          <>
            <EmptyInbox onPaste={openPaste} />
            <QuotaMeter usage={usage} />
          </>
        ) : (
          <ScreenList
            data={items}
            keyExtractor={getItemKey}
            renderItem={renderItem}
            onRefresh={syncNow}
            ListHeaderComponent={isQuotaExhausted ? <QuotaMeter usage={usage} className="mb-2.5" /> : null}
            ListFooterComponent={isQuotaExhausted ? null : <QuotaMeter usage={usage} />}
          />
        )}
      </Screen>
      {isPasteOpen && <PasteSheet onClose={() => setIsPasteOpen(false)} />}
    </>
  );
}
