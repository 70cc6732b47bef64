import { retainItems, type QuickAddDraft, type QuickAddRow } from '@safi/core/quickAdd';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components';
import { updateDraft } from '../../quickAddStore';
import { EditRowSheet } from './EditRowSheet';
import { FixRowSheet } from './FixRowSheet';
import { PreviewEntryRow } from './PreviewEntryRow';
import { PreviewErrorRow } from './PreviewErrorRow';
import { SourceChips } from './SourceChips';
import type { RowSheetProps } from './rowSheetProps';

export function PreviewList({ draft, rows }: { draft: QuickAddDraft; rows: readonly QuickAddRow[] }): ReactNode {
  const [openIndex, setOpenIndex] = useState<number>();
  const [openRow, nextRow] = openIndex === undefined ? [] : rows.slice(openIndex);

  // Each change derives from the rendered `draft`, so a second tap on a closing sheet repeats it harmlessly.
  function applyDraft(nextDraft: QuickAddDraft): void {
    setOpenIndex(undefined);
    updateDraft(() => nextDraft);
  }

  const otherItems = rows.filter((row) => row !== openRow).map(({ item }) => item);
  const sheetProps: RowSheetProps = {
    draft,
    onApply: applyDraft,
    onRemove: () => applyDraft(retainItems(draft, otherItems)),
    onClose: () => setOpenIndex(undefined),
  };

  return (
    <>
      <RowGroup>
        {rows.map((row, index) =>
          row.error ? (
            <PreviewErrorRow key={index} row={row} onPress={() => setOpenIndex(index)} />
          ) : (
            <View key={index}>
              <PreviewEntryRow row={row} onPress={() => setOpenIndex(index)} />
              <SourceChips row={row} />
            </View>
          ),
        )}
      </RowGroup>
      {openRow?.transaction && <EditRowSheet row={openRow} {...sheetProps} />}
      {openRow?.error && <FixRowSheet row={openRow} nextRow={nextRow} {...sheetProps} />}
    </>
  );
}
