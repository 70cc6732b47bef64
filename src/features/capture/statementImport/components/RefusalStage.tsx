import {
  MAX_IMPORTED_ACCOUNT_COUNT,
  MAX_STATEMENT_MEGABYTES,
  MAX_STATEMENT_ROW_COUNT,
  type RefusalReason,
} from '@safi/core/capture';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Button, EmptyMessage } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useImportActions } from '../hooks/useImportActions';
import { StageScreen, type StageProps } from './StageScreen';

interface RefusalStageProps extends StageProps {
  reason: Exclude<RefusalReason, 'passwordRequired' | 'passwordIncorrect'> | 'unavailable';
  formatName?: string;
}

export function RefusalStage({ reason, formatName = '', ...stage }: RefusalStageProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { pickFile } = useImportActions();
  const values = {
    formatName,
    accounts: MAX_IMPORTED_ACCOUNT_COUNT,
    megabytes: MAX_STATEMENT_MEGABYTES,
    rows: formatCount(MAX_STATEMENT_ROW_COUNT),
  };
  return (
    <StageScreen {...stage} footer={<Button label={t('statementImport.chooseAnotherFile')} onPress={pickFile} />}>
      <EmptyMessage
        icon={FileX}
        tint="red"
        scene="list"
        title={t(`statementImport.refusals.${reason}.title`, values)}
        message={t(`statementImport.refusals.${reason}.message`)}
      />
    </StageScreen>
  );
}
