import { sumRows, type QuickAddDraft, type QuickAddRow } from '@safi/core/quickAdd';
import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useSaveDraft } from '../hooks/useSaveDraft';

export function SaveButton({ draft, rows }: { draft: QuickAddDraft; rows: readonly QuickAddRow[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMoney } = useFormatter();
  const saveDraft = useSaveDraft();
  const count = rows.filter(({ transaction }) => transaction).length;
  const total = sumRows(rows);
  const label = formatDetails(t('quickAdd.save', { count }), total && formatMoney(total.amountMinor, total.currency));
  return (
    <Button
      label={count > 0 ? label : t('common.actions.save')}
      isDisabled={count === 0}
      onPress={() => saveDraft(draft)}
    />
  );
}
