import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactNode } from 'react';

import { EmptyMessage, ItemRow, RowGroup, Screen, SegmentedControl, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { PasteForm } from '../../inbox/components/paste/PasteForm';
import { FindTextsButton } from '../components/pastTexts/FindTextsButton';
import { PastTextShortcutRow } from '../components/pastTexts/PastTextShortcutRow';
import { hasFindMessages } from '../guides';
import { DEFAULT_MONTH_COUNT } from '../hooks/useSetupProposal';
import type { SetupSource } from '../setupSource';

const MONTH_COUNTS = [3, 6, DEFAULT_MONTH_COUNT, Infinity];

function InboxSearch({ onSelect }: { onSelect: (source: SetupSource) => void }): ReactNode {
  const { t } = useTranslation();
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const options = MONTH_COUNTS.map((count) => ({
    value: count,
    label: count === Infinity ? t('captureSetup.pastTexts.all') : t('common.dates.monthCount', { count }),
  }));
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('captureSetup.pastTexts.range')}
        options={options}
        value={monthCount}
        onChange={setMonthCount}
      />
      <FindTextsButton
        onAllowed={() => onSelect({ kind: 'inbox', monthCount: monthCount === Infinity ? undefined : monthCount })}
      />
      <Text variant="caption" align="center">
        {t('captureSetup.pastTexts.free')}
      </Text>
    </>
  );
}

export function PastTextsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bankCapture, deviceInfo } = useServices();
  const [isPasting, setIsPasting] = useState(false);

  function openSummary(source: SetupSource): void {
    setIsPasting(false);
    navigation.navigate('MoneySetup', { source });
  }

  return (
    <Screen title={t('moneySetup.sources.title')} footer={bankCapture.sms && <InboxSearch onSelect={openSummary} />}>
      <EmptyMessage
        icon={ScanSearch}
        scene="message"
        tint="blue"
        title={t('captureSetup.pastTexts.heading')}
        message={t('captureSetup.pastTexts.message')}
      />
      <RowGroup>
        {hasFindMessages(deviceInfo) && <PastTextShortcutRow />}
        <ItemRow
          icon={ClipboardPaste}
          tint="blue"
          title={t('moneySetup.sources.paste')}
          subtitle={t('moneySetup.sources.pasteHint')}
          hasChevron
          onPress={() => setIsPasting(true)}
        />
        <ItemRow
          icon={FileUp}
          tint="teal"
          title={t('moneySetup.sources.import')}
          subtitle={t('moneySetup.sources.importHint')}
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
        <ItemRow
          icon={History}
          tint="purple"
          title={t('moneySetup.sources.stored')}
          subtitle={t('moneySetup.sources.storedHint')}
          hasChevron
          onPress={() => openSummary({ kind: 'stored' })}
        />
      </RowGroup>
      {isPasting && (
        <PasteForm
          subtitle={t('moneySetup.sources.pasteSubtitle')}
          onSubmit={(text) => openSummary({ kind: 'paste', text })}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Screen>
  );
}
