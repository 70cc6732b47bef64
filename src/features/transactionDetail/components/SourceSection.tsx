import type { ReactNode } from 'react';

import { Card, KeyValueRow } from '@/components';
import { useTranslation } from '@/i18n';
import type { SectionProps } from './sectionProps';

/** The source of a transaction that has a capture is left to `CaptureSourceCard`. */
export function SourceSection({ transaction: { source, reference, captureId } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (captureId !== undefined && reference === undefined) return null;
  return (
    <Card>
      {captureId === undefined && (
        <KeyValueRow label={t('transactions.detail.addedFrom')} value={t(`transactions.detail.sources.${source}`)} />
      )}
      {reference !== undefined && <KeyValueRow label={t('transactions.detail.reference')} value={reference} />}
    </Card>
  );
}
