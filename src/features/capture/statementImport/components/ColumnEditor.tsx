import { assignColumnRole, COLUMN_ROLES, hasRequiredRoles, type ColumnRole, type Table } from '@safi/core/capture';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemRow, Notice, PickerSheet, RowGroup, StatusPill } from '@/components';
import { useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';

interface ColumnEditorProps {
  table: Table;
  columns: readonly ColumnRole[];
  onChange: (columns: ColumnRole[]) => void;
}

const MAX_EXAMPLE_LENGTH = 40;

/** Lists the file's columns, each with a value from the file and the role that the user can change. */
export function ColumnEditor({ table, columns, onChange }: ColumnEditorProps): ReactNode {
  const { t, language } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number>();

  function getColumnName(index: number): string {
    return table.headers[index] || t('statementImport.mapping.column', { number: index + 1 });
  }

  function getExample(index: number): string {
    const cell = table.sampleRows.find((cells) => cells[index])?.[index];
    return cell
      ? isolateNumber(String(cell).slice(0, MAX_EXAMPLE_LENGTH), language)
      : t('statementImport.mapping.emptyColumn');
  }

  return (
    <>
      {!hasRequiredRoles(columns) && <Notice tint="amber" message={t('statementImport.mapping.incomplete')} />}
      <RowGroup>
        {columns.map((role, index) => (
          <ItemRow
            key={index}
            title={getColumnName(index)}
            subtitle={getExample(index)}
            trailing={
              <View>
                <StatusPill label={t(`statementImport.roles.${role}`)} tint={role === 'ignored' ? 'neutral' : 'blue'} />
              </View>
            }
            hasChevron
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedIndex !== undefined && (
        <PickerSheet
          isOpen
          onClose={() => setEditedIndex(undefined)}
          title={getColumnName(editedIndex)}
          options={COLUMN_ROLES.map((role) => ({ value: role, label: t(`statementImport.roles.${role}`) }))}
          value={columns[editedIndex]}
          onSelect={(role) => onChange(assignColumnRole(columns, editedIndex, role))}
        />
      )}
    </>
  );
}
