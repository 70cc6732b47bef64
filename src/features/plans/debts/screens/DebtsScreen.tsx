import { listDebtProgress } from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import { Fragment, type ReactNode } from 'react';

import { RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { PlanListScreen } from '@/shared';
import { useAccountData } from '@/storage';
import { DebtRow } from '../components/DebtRow';
import { DebtTotals } from '../components/DebtTotals';

const SECTION_NAMES = ['owedToMe', 'iOwe', 'settled'] as const;

export function DebtsScreen({ navigation }: ScreenProps<'Debts'>): ReactNode {
  const { t } = useTranslation();
  const debts = listDebtProgress(useAccountData(), useToday());
  const debtsBySection = groupBy(debts, ({ status, direction }) => (status === 'settled' ? status : direction));
  return (
    <PlanListScreen collection="debts" onAdd={() => navigation.navigate('DebtForm')}>
      <DebtTotals />
      {SECTION_NAMES.filter((name) => debtsBySection.has(name)).map((name) => (
        <Fragment key={name}>
          <SectionHeader title={t(`debts.sections.${name}`)} />
          <RowGroup>
            {debtsBySection.get(name)?.map((progress) => (
              <DebtRow key={progress.debt.id} progress={progress} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </PlanListScreen>
  );
}
