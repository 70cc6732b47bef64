import { planCaptureCategory } from '@safi/core/capture';
import type { Draft, Transaction } from '@safi/core/records';
import { getCategory, listCategories } from '@safi/core/reference';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { Icon, PickerSheet, Text, Touchable, useCategoryOptions } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData } from '@/storage';

interface CategoryButtonProps {
  captureId: string;
  transaction: Draft<Transaction>;
}

function CategorySheet({ captureId, transaction, onClose }: CategoryButtonProps & { onClose: () => void }): ReactNode {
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

export function CategoryButton(props: CategoryButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const category = formatName(getCategory(usePersonalAccountData(), props.transaction.categoryId));
  return (
    <>
      <Touchable
        accessibilityLabel={t('inbox.category.change', { category })}
        className="-my-[13px] min-h-11 min-w-11 max-w-full flex-row items-center gap-0.5 py-[13px]"
        onPress={() => setIsOpen(true)}
      >
        <Text variant="caption" weight="semibold" color="link" numberOfLines={1} className="shrink">
          {category}
        </Text>
        <Icon icon={ChevronDown} size={14} color="link" strokeWidth={2.4} />
      </Touchable>
      {isOpen && <CategorySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
