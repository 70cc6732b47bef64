import { isHistoryStatement } from '@safi/core/capture';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useSetupJob } from '@/features/capture/setup/setupJob';
import { useTranslation } from '@/i18n';
import { useImportActions } from '../../hooks/useImportActions';
import type { ReadyResult } from '../../services/createPreviewLoader';

export function PreviewActions({ result }: { result: ReadyResult }): ReactNode {
  const { t } = useTranslation();
  const { commitImport, openSummary, pickFile } = useImportActions();
  const isAwaitingStatement = useSetupJob((job) => job.isAwaitingStatement);
  const { newRows, range, bill, plan } = result.preview;

  if (newRows.length === 0) {
    // Known rows still confirm their payments, and outlive the undo of another import only once this file is saved.
    return bill || plan.changes.length > 0 ? (
      <Button
        label={t(bill ? 'cards.import.save' : 'statementImport.preview.save')}
        onPress={() => commitImport(result)}
      />
    ) : (
      <Button variant="tonal" label={t('statementImport.chooseAnotherFile')} onPress={pickFile} />
    );
  }

  const sendLabel = t('statementImport.preview.send', { count: newRows.length });
  if (!isAwaitingStatement && !isHistoryStatement(newRows.length, range))
    return <Button icon={Inbox} label={sendLabel} onPress={() => commitImport(result)} />;

  return (
    <>
      <Button label={t('common.actions.continue')} onPress={() => openSummary(result)} />
      {!isAwaitingStatement && (
        <Button variant="plain" size="small" label={sendLabel} onPress={() => commitImport(result)} />
      )}
    </>
  );
}
