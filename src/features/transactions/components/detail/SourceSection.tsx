import type { ReactNode } from 'react';

import { Card, KeyValueRow } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import type { SectionProps } from './sectionProps';

export function SourceSection({ transaction: { source, reference } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyValueRow label={t('transactions.detail.addedFrom')} value={t(`transactions.detail.sources.${source}`)} />
      {reference !== undefined && <KeyValueRow label={t('transactions.detail.reference')} value={reference} />}
    </Card>
  );
}
