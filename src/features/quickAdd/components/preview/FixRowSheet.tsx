import { getItemCurrency, joinItems, setItemAmount, type ErrorRow, type QuickAddRow } from '@safi/core/quickAdd';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AmountField, createAmountSchema, ItemRow, RowGroup, Sheet, useZodForm } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { RowSheetButtons } from './RowSheetButtons';
import type { RowSheetProps } from './rowSheetProps';

interface FixRowSheetProps extends RowSheetProps {
  row: ErrorRow;
  nextRow?: QuickAddRow;
}

export function FixRowSheet({ row, nextRow, draft, onApply, onRemove, onClose }: FixRowSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const { item, error } = row;
  const currency = getItemCurrency(useAccountData(), item);
  const form = useZodForm(z.object({ amountMinor: createAmountSchema(currency) }), { amountMinor: '' });
  const submitForm = form.handleSubmit(({ amountMinor }) =>
    onApply(setItemAmount(draft, item, { amountMinor, currency })),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={item.description || t('quickAdd.untitled')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<RowSheetButtons onRemove={onRemove} onDone={submitForm} />}
    >
      <AmountField
        control={form.control}
        name="amountMinor"
        label={t('quickAdd.amount')}
        currency={currency}
        isLarge
        autoFocus
      />
      {nextRow && error === 'missingAmount' && (
        <RowGroup>
          <ItemRow
            icon={Merge}
            tint="blue"
            title={t('quickAdd.join')}
            subtitle={formatDetails(item.description, nextRow.item.description)}
            onPress={() => onApply(joinItems(draft, item, nextRow.item))}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
