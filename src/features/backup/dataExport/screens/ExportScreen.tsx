import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { Button, Card, Notice, ProLockedState, Screen, SectionHeader, SegmentedControl, Text } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ExportFilters } from '../components/ExportFilters';
import { ExportPreview } from '../components/ExportPreview';
import { useExportSelection } from '../hooks/useExportSelection';
import { EXPORT_FORMATS, useShareExport, type ExportFormat } from '../hooks/useShareExport';
import { MAX_STATEMENT_LINE_COUNT } from '../services/statement/buildStatementHtml';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const { isUnlocked, openPro } = useProFeature(format === 'pdf' ? 'pdfStatements' : 'csvExport');
  const selection = useExportSelection(route.params?.walletId);
  const shareExport = useShareExport();
  const { report, isReportStale } = selection;
  const preview = <ExportPreview report={report} format={format} />;

  if (!isUnlocked) {
    return (
      <Screen title={t('dataExport.title')}>
        <ProLockedState
          title={t('dataExport.lockedTitle')}
          message={t('dataExport.lockedMessage')}
          preview={preview}
          onSeePro={openPro}
        />
      </Screen>
    );
  }

  const isEmptyCsv = format === 'csv' && report.entries.length === 0;
  const isTooLong = format === 'pdf' && report.entries.length > MAX_STATEMENT_LINE_COUNT;
  const footer = (
    <>
      {isEmptyCsv && <Notice message={t('dataExport.empty')} />}
      {isTooLong && <Notice tint="amber" message={t('dataExport.tooLong', { count: MAX_STATEMENT_LINE_COUNT })} />}
      <Button
        icon={Share}
        label={t(`dataExport.formats.${format}.share`)}
        isBusy={isReportStale}
        isDisabled={isEmptyCsv || isTooLong}
        onPress={() => shareExport(report, format)}
      />
    </>
  );

  return (
    <Screen title={t('dataExport.title')} footer={footer}>
      <SegmentedControl
        accessibilityLabel={t('dataExport.format')}
        options={EXPORT_FORMATS.map((value) => ({ value, label: t(`dataExport.formats.${value}.name`) }))}
        value={format}
        onChange={setFormat}
      />
      <Text variant="caption">{t(`dataExport.formats.${format}.hint`)}</Text>
      <ExportFilters {...selection} />
      <SectionHeader title={t('dataExport.included')} />
      {report.hasMissingRate && <Notice tint="amber" message={t('dataExport.missingRate')} />}
      <Card>{preview}</Card>
    </Screen>
  );
}
