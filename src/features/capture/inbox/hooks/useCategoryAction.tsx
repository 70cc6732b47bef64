import { planCaptureCategory, type CaptureReview } from '@safi/core/capture';
import { getMovementKind } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';
import { getCategory, listCategories } from '@safi/core/reference';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';

import { PickerSheet, useCategoryOptions, type SheetAction } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData } from '@/storage';

interface CategorySheetProps {
  captureId: string;
  transaction: Draft<Transaction>;
  onClose: () => void;
}

function CategorySheet({ captureId, transaction, onClose }: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const data = usePersonalAccountData();
  const commitWithUndo = useUndoableCommit('personal');
  const { merchant: name, categoryId } = transaction;
  const { kind } = getCategory(data, categoryId);
  const categories = listCategories(data).filter((category) => category.kind === kind);

  async function selectCategory(selectedId: string): Promise<void> {
    if (selectedId === categoryId) return;
    const category = formatName(getCategory(data, selectedId));
    await commitWithUndo(
      (currentData) => planCaptureCategory(currentData, captureId, selectedId),
      name ? t('inbox.category.remembered', { name, category }) : t('inbox.category.changed', { category }),
    );
  }

  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('inbox.category.title')}
      subtitle={name && t('inbox.category.hint', { name })}
      options={useCategoryOptions(categories, categoryId)}
      value={categoryId}
      onSelect={selectCategory}
    />
  );
}

/** Returns undefined for a capture that has no category, or takes that of its match. */
export function useCategoryAction(captureId: string, { transaction, match }: CaptureReview): SheetAction | undefined {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!transaction || match || getMovementKind(transaction) === 'neutral') return undefined;
  return {
    label: t('inbox.category.title'),
    icon: Tag,
    onPress: () => setIsOpen(true),
    sheet: isOpen && <CategorySheet captureId={captureId} transaction={transaction} onClose={() => setIsOpen(false)} />,
  };
}
