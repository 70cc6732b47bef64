import {
  planTrackPayment,
  proposePlanTerm,
  proposeRepeatingRule,
  type PlanTerm,
  type RepeatingPayment,
} from '@safi/core/plans';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { FormSheet, PlanTermInputs, useUndoableCommit } from '@/shared';

interface TrackPlanRowProps {
  payment: RepeatingPayment;
  planKind: 'circle' | 'installment';
}

/** Offers the gam'eya or installment plan that the payee suggests, or opens it once it exists. */
export function TrackPlanRow({ payment, planKind }: TrackPlanRowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();
  const [term, setTerm] = useState<PlanTerm>();
  const icon = planKind === 'circle' ? Users : CalendarClock;
  const title = t(`moneySetup.plans.${planKind}.offer`);
  const subtitle = t(`moneySetup.plans.${planKind}.offerHint`);
  const addedMessage = t('moneySetup.plans.added', { name: payment.merchant });

  async function savePlan(): Promise<void> {
    const rule = proposeRepeatingRule(payment);
    await commitWithUndo((data) => planTrackPayment(data, { payment, rule, term }, clock.getNow()), addedMessage);
    setTerm(undefined);
  }

  if (payment.isInPlan) {
    const routeName = planKind === 'circle' ? 'Circles' : 'Installments';
    return (
      <ItemRow
        icon={icon}
        tint="teal"
        title={addedMessage}
        subtitle={subtitle}
        hasChevron
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }
  return (
    <>
      <ItemRow
        icon={icon}
        tint="teal"
        title={title}
        subtitle={subtitle}
        hasChevron
        onPress={() => setTerm(proposePlanTerm(payment))}
      />
      {term && (
        <FormSheet title={title} onSave={savePlan} onClose={() => setTerm(undefined)}>
          <PlanTermInputs payment={payment} term={term} onChange={setTerm} />
        </FormSheet>
      )}
    </>
  );
}
