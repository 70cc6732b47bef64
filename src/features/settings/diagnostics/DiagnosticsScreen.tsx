import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Button, Card, ItemRow, KeyValueRow, RowGroup, Screen, SectionHeader } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { formatReport, type DiagnosticsReport } from './diagnosticsReport';
import { ErrorList } from './ErrorList';
import { useDiagnosticsReport } from './useDiagnosticsReport';

function SyncCard({ sync }: Pick<DiagnosticsReport, 'sync'>): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatInstant } = useFormatter();
  return (
    <Card className="gap-1">
      <KeyValueRow label={t('settings.diagnostics.syncState')} value={t(`account.sync.states.${sync.state}.title`)} />
      <KeyValueRow label={t('account.sync.waiting')} value={formatCount(sync.unsyncedCount)} />
      <KeyValueRow label={t('settings.diagnostics.refused')} value={formatCount(sync.refusedCount)} />
      {sync.lastSyncedAt !== undefined && (
        <KeyValueRow label={t('account.sync.lastSync')} value={formatInstant(sync.lastSyncedAt)} />
      )}
    </Card>
  );
}

/** Shows every value of the report before the user shares it. */
export function DiagnosticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { files } = useServices();
  const report = useDiagnosticsReport();

  function shareReport(): Promise<void> {
    return files.shareFile({ name: 'safi-diagnostics.txt', mimeType: 'text/plain', content: formatReport(report) });
  }

  return (
    <Screen
      title={t('settings.diagnostics.title')}
      hasOfflineBanner={false}
      footer={<Button icon={Share} label={t('settings.diagnostics.share')} onPress={shareReport} />}
    >
      <RowGroup>
        <ItemRow
          icon={ShieldCheck}
          tint="green"
          title={t('settings.diagnostics.headline')}
          subtitle={t('settings.diagnostics.summary')}
          hasFullTitle
        />
      </RowGroup>
      <Card className="gap-1">
        <KeyValueRow label={t('settings.diagnostics.appVersion')} value={report.appVersion} />
        <KeyValueRow label={t('settings.diagnostics.operatingSystem')} value={report.operatingSystem} />
      </Card>
      <SectionHeader title={t('settings.capture.title')} />
      <Card className="gap-1">
        {report.textCounts.map(({ state, count }) => (
          <KeyValueRow key={state} label={t(`settings.diagnostics.textStates.${state}`)} value={formatCount(count)} />
        ))}
      </Card>
      <SectionHeader title={t('account.sync.title')} />
      <SyncCard sync={report.sync} />
      <SectionHeader title={t('settings.diagnostics.errors')} />
      <ErrorList entries={report.errors} />
    </Screen>
  );
}
