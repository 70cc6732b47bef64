import { getPeriodUnit } from '@safi/core/calendar';
import type { SetupChoices, SetupProposal, SetupSummary } from '@safi/core/home';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, RowGroup, Sheet, SwitchRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { PaySchedulePicker, useScheduleSummary } from '@/shared';
import { TargetSheet } from './TargetSheet';

interface BudgetSectionProps {
  proposal: SetupProposal;
  summary: SetupSummary;
  choices: SetupChoices;
  onChange: (changes: Partial<SetupChoices>) => void;
}

function ActionLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="label" color="link">
      {label}
    </Text>
  );
}

/** The monthly target, the payday and the offer of auto-post. */
export function BudgetSection({ proposal, summary, choices, onChange }: BudgetSectionProps): ReactNode {
  const { t } = useTranslation(getPeriodUnit(choices.paySchedule));
  const { formatDetails, formatAmount } = useFormatter();
  const scheduleSummary = useScheduleSummary(choices.paySchedule);
  const [openSheet, setOpenSheet] = useState<'target' | 'payPeriod'>();
  const { currency } = proposal.data.ledger;
  const { spending, targetMinor } = summary;
  const targetHint = spending
    ? t('moneySetup.target.usual', { amount: formatAmount(spending.averageMinor, currency) })
    : t('moneySetup.target.unknown');
  const closeSheet = (): void => setOpenSheet(undefined);

  function saveTarget(nextMinor: number): void {
    onChange({ targetMinor: nextMinor });
    closeSheet();
  }

  return (
    <>
      <RowGroup>
        <ItemRow
          icon={Target}
          tint="amber"
          title={formatDetails(t('moneySetup.target.title'), targetMinor > 0 && formatAmount(targetMinor, currency))}
          subtitle={targetHint}
          trailing={<ActionLabel label={t(targetMinor > 0 ? 'moneySetup.change' : 'moneySetup.target.set')} />}
          onPress={() => setOpenSheet('target')}
        />
        <ItemRow
          icon={CalendarRange}
          tint="teal"
          title={t('budgets.payPeriod.title')}
          subtitle={formatDetails(
            scheduleSummary,
            choices.paySchedule.followsSalary === true && t('budgets.payPeriod.summary.followsSalary'),
          )}
          trailing={<ActionLabel label={t('moneySetup.change')} />}
          onPress={() => setOpenSheet('payPeriod')}
        />
        {!proposal.data.profile.autoPost && (
          <SwitchRow
            icon={Zap}
            tint="blue"
            title={t('moneySetup.autoPost.title')}
            subtitle={t('moneySetup.autoPost.hint')}
            value={choices.autoPost}
            onChange={(autoPost) => onChange({ autoPost })}
          />
        )}
      </RowGroup>
      {openSheet === 'target' && (
        <TargetSheet
          proposal={proposal}
          summary={summary}
          title={t('moneySetup.target.title')}
          subtitle={targetHint}
          onSave={saveTarget}
          onClose={closeSheet}
        />
      )}
      <Sheet
        isOpen={openSheet === 'payPeriod'}
        onClose={closeSheet}
        title={t('onboarding.monthStart.title')}
        subtitle={t('onboarding.monthStart.message')}
        footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
      >
        <PaySchedulePicker
          schedule={choices.paySchedule}
          period={summary.period}
          country={proposal.data.profile.country}
          onChange={(paySchedule) => onChange({ paySchedule })}
        />
      </Sheet>
    </>
  );
}
