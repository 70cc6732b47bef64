import type { ExportReport } from '@safi/core/backup';
import { runTask } from '@safi/core/primitives';

import { createProgressListener } from '@/components/createProgressListener';
import { waitForRender } from '@/components/waitForRender';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { buildCsv } from '../services/buildCsv';
import { buildStatementHtml } from '../services/statement/buildStatementHtml';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export function useShareExport(): (report: ExportReport, format: ExportFormat) => Promise<void> {
  const { files } = useServices();
  const { language } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  return async (report, format) => {
    const name = `Safi-${report.range.startDate}-${report.range.endDate}.${format}`;
    await waitForRender();
    if (format === 'pdf') return files.sharePdf({ name, html: buildStatementHtml(data, report, language, today) });
    const content = await runTask(buildCsv(data, report, language), createProgressListener());
    await files.shareFile({ name, mimeType: 'text/csv', content });
  };
}
