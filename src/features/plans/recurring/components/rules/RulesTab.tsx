import { isLedgerOwner } from '@safi/core/ledger';
import { listRulesByNextDate } from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment, type ReactNode } from 'react';

import { EmptyMessage, RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { RuleRow } from './RuleRow';
import { RulesSummary } from './RulesSummary';

const SECTIONS = ['expense', 'income', 'transfer', 'paused'] as const;

export function RulesTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const rulesBySection = groupBy(listRulesByNextDate(data), ({ status, template }) =>
    status === 'paused' ? status : template.kind,
  );

  if (rulesBySection.size === 0) {
    const addAction = { label: t('recurring.rules.add'), onPress: () => navigation.navigate('RuleForm') };
    return (
      <EmptyMessage
        icon={Repeat}
        tint="purple"
        scene="calendar"
        title={t('recurring.rules.emptyTitle')}
        message={t(isLedgerOwner(data) ? 'recurring.rules.emptyMessage' : 'recurring.ownerOnly')}
        action={isLedgerOwner(data) ? addAction : undefined}
      />
    );
  }

  return (
    <>
      <RulesSummary />
      {SECTIONS.filter((section) => rulesBySection.has(section)).map((section) => (
        <Fragment key={section}>
          <SectionHeader title={t(`recurring.rules.sections.${section}`)} />
          <RowGroup>
            {rulesBySection.get(section)?.map((rule) => (
              <RuleRow key={rule.id} rule={rule} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
