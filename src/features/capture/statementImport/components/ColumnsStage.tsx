import { hasRequiredRoles, type ColumnRole, type StatementSettings, type Table } from '@safi/core/capture';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components';
import { useTranslation } from '@/i18n';
import { ColumnEditor } from './ColumnEditor';
import { Prompt } from './Prompt';
import { StageScreen, type StageProps } from './StageScreen';

interface ColumnsStageProps extends StageProps {
  table: Table;
  proposedColumns: ColumnRole[];
  onAnswer: (answer: StatementSettings) => void;
}

export function ColumnsStage({ table, proposedColumns, onAnswer, ...stage }: ColumnsStageProps): ReactNode {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(proposedColumns);
  return (
    <StageScreen
      {...stage}
      footer={
        <Button
          label={t('common.actions.continue')}
          isDisabled={!hasRequiredRoles(columns)}
          onPress={() => onAnswer({ columns })}
        />
      }
    >
      <Prompt
        title={t('statementImport.questions.columns.title')}
        message={t('statementImport.questions.columns.message')}
      />
      <ColumnEditor table={table} columns={columns} onChange={setColumns} />
    </StageScreen>
  );
}
