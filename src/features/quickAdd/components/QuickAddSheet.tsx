import { MAX_QUICK_ADD_LENGTH, previewQuickAdd } from '@safi/core/quickAdd';
import { useMemo, type ReactNode } from 'react';

import { Notice, Sheet } from '@/components';
import { LedgerSwitcher } from '@/features/sharedLedger';
import { useTranslation } from '@/i18n';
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
  const isTooLong = draft.text.length > MAX_QUICK_ADD_LENGTH;
  const isEmpty = draft.text.trim() === '';
  const rows = useMemo(() => (isTooLong ? [] : previewQuickAdd(data, draft, now)), [data, draft, now, isTooLong]);

  return (
    <Sheet
      isOpen
      onClose={resetQuickAdd}
      title={t('quickAdd.title')}

      hasUnsavedChanges={!isEmpty}
      footer={isDictating ? <DictationButtons /> : <SaveButton draft={draft} rows={rows} />}
    >
      {isDictating ? (
        <DictationPanel />
      ) : (
        <>
          <LedgerSwitcher />
          <DraftInput amountSpans={rows.flatMap(({ item }) => item.amount?.span ?? [])} hasError={isTooLong} />
          {isTooLong && <Notice tint="red" message={t('quickAdd.tooLong')} />}
          {isEmpty && <Examples />}
          {rows.length > 0 && <PreviewList draft={draft} rows={rows} />}
          {isEmpty && <FullFormLinks />}
        </>
      )}
    </Sheet>
  );
}
