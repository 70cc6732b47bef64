import { isBankText, MAX_QUICK_ADD_LENGTH, previewQuickAdd } from '@safi/core/quickAdd';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useMemo, type ReactNode } from 'react';

import { Button, Notice, Sheet } from '@/components';
import { enqueueSharedText } from '@/features/capture';
import { LedgerSwitcher } from '@/features/sharedLedger';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useNow } from '@/session';
import { useAccountData } from '@/storage';
import { resetQuickAdd, useQuickAddStore } from '../quickAddStore';
import { DraftInput } from './DraftInput';
import { Examples } from './Examples';
import { FullFormLinks } from './FullFormLinks';
import { PreviewList } from './preview/PreviewList';
import { SaveButton } from './SaveButton';
import { DictationButtons, DictationPanel } from './voice/DictationPanel';

export function QuickAddSheet(): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const now = useNow();
  const draft = useQuickAddStore((state) => state.draft);
  const isDictating = useQuickAddStore(({ dictation }) => dictation !== undefined);
  const services = useServices();
  const isFromBank = useMemo(() => isBankText(data, draft.text, now), [data, draft.text, now]);
  const isTooLong = !isFromBank && draft.text.length > MAX_QUICK_ADD_LENGTH;
  const isEmpty = draft.text.trim() === '';
  const rows = useMemo(
    () => (isTooLong || isFromBank ? [] : previewQuickAdd(data, draft, now)),
    [data, draft, now, isTooLong, isFromBank],
  );

  async function submitBankText(): Promise<void> {
    await enqueueSharedText(services, draft.text);
    resetQuickAdd();
  }
  const submitButton = isFromBank ? (
    <Button label={t('quickAdd.bankText.submit')} onPress={submitBankText} />
  ) : (
    <SaveButton draft={draft} rows={rows} />
  );

  return (
    <Sheet
      isOpen
      onClose={resetQuickAdd}
      title={t('quickAdd.title')}

      hasUnsavedChanges={!isEmpty}
      footer={isDictating ? <DictationButtons /> : submitButton}
    >
      {isDictating ? (
        <DictationPanel />
      ) : (
        <>
          <LedgerSwitcher />
          <DraftInput amountSpans={rows.flatMap(({ item }) => item.amount?.span ?? [])} hasError={isTooLong} />
          {isFromBank && (
            <Notice
              tint="blue"
              icon={MessageSquareText}
              title={t('quickAdd.bankText.title')}
              message={t('quickAdd.bankText.message')}
            />
          )}
          {isTooLong && <Notice tint="red" message={t('quickAdd.tooLong')} />}
          {isEmpty && <Examples />}
          {rows.length > 0 && <PreviewList draft={draft} rows={rows} />}
          {isEmpty && <FullFormLinks />}
        </>
      )}
    </Sheet>
  );
}
