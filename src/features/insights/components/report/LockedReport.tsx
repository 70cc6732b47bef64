import type { CashFlow } from '@safi/core/insights';
import type { ReactNode } from 'react';

import { ProLockedState } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { CashFlowChart } from './CashFlowSection';

/** With more than one month, the preview is the shape of the user's own cash flow. */
export function LockedReport({ months = [] }: { months?: readonly CashFlow[] }): ReactNode {
  const { t } = useTranslation();
  const { openPro } = useProFeature('advancedInsights');
  return (
    <ProLockedState
      title={t('insights.locked.title')}
      message={t('insights.locked.message')}
      preview={months.length > 1 && <CashFlowChart months={months} />}
      onSeePro={openPro}
    />
  );
}
