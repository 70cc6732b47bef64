import {
  DATE_ORDERS,
  ENCODINGS,
  hasRequiredRoles,
  type ColumnRole,
  type StatementSettings,
  type Table,
} from '@safi/core/capture';
import { useState, type ReactNode } from 'react';

import { Button, SelectInput, Sheet } from '@/components';
import { useTranslation } from '@/i18n';
import { ColumnEditor } from '../ColumnEditor';

interface MappingSheetProps {
  result: { table: Table; preview: { columns: ColumnRole[] }; settings: StatementSettings };
  isRemembered?: boolean;
  onApply: (changes: StatementSettings) => void;
  onClose: () => void;
}

const DECIMAL_SEPARATOR_OPTIONS = [
  { value: '.', label: '1,250.50' },
  { value: ',', label: '1.250,50' },
] as const;

/** Edits the columns, and each setting that came from an answer and not from the file. */
export function MappingSheet({
  result: { table, preview, settings },
  isRemembered = true,
  onApply,
  onClose,
}: MappingSheetProps): ReactNode {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<StatementSettings>({});
  const { columns = preview.columns } = changes;
  const { dateOrder, decimalSeparator, encoding } = { ...settings, ...changes };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('statementImport.mapping.title')}
      subtitle={isRemembered ? t('statementImport.mapping.subtitle') : undefined}
      hasUnsavedChanges={Object.keys(changes).length > 0}
      footer={
        <Button
          label={t('common.actions.apply')}
          isDisabled={!hasRequiredRoles(columns)}
          onPress={() => onApply(changes)}
        />
      }
    >
      <ColumnEditor table={table} columns={columns} onChange={(value) => setChanges({ ...changes, columns: value })} />
      {dateOrder && (
        <SelectInput
          label={t('statementImport.mapping.dateOrder')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`statementImport.dateOrders.${value}`) }))}
          value={dateOrder}
          onChange={(value) => setChanges({ ...changes, dateOrder: value })}
        />
      )}
      {decimalSeparator && (
        <SelectInput
          label={t('statementImport.mapping.decimalSeparator')}
          options={DECIMAL_SEPARATOR_OPTIONS}
          value={decimalSeparator}
          onChange={(value) => setChanges({ ...changes, decimalSeparator: value })}
        />
      )}
      {encoding && (
        <SelectInput
          label={t('statementImport.mapping.encoding')}
          options={ENCODINGS.map((value) => ({ value, label: t(`statementImport.encodings.${value}`) }))}
          value={encoding}
          onChange={(value) => setChanges({ ...changes, encoding: value })}
        />
      )}
    </Sheet>
  );
}
