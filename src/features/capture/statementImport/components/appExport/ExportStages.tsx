import { useState, type ReactNode } from 'react';

import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import { useFileReading } from '../../hooks/useFileReading';
import { createExportLoader, type ExportResult } from '../../services/createExportLoader';
import { PendingStage } from '../PendingStage';
import { ExportPreviewStage } from './ExportPreviewStage';

/** Shows the stage that reading every account of `file` has reached. `file` must not change. */
export function ExportStages({ file }: { file: LocalFile }): ReactNode {
  const { clock, files } = useServices();
  const { ledger } = usePersonalAccountData();
  const [loadExport] = useState(() => createExportLoader(files, file));
  const { state, submitAnswers } = useFileReading<ExportResult>((answers, onProgress) =>
    loadExport({ ...answers, ledger, now: clock.getNow(), onProgress }),
  );
  return state.status === 'ready' ? (
    <ExportPreviewStage result={state} onAnswer={submitAnswers} />
  ) : (
    <PendingStage fileName={file.name} state={state} currency={ledger.currency} onAnswer={submitAnswers} />
  );
}
