import { listSpendingCaptures, type SetupProposal, type SetupSummary } from '@safi/core/home';
import { formatDecimal } from '@safi/core/money';
import { useMemo, type ReactNode } from 'react';
import { z } from 'zod';

import { AmountField, Card, createAmountSchema, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { FormSheet, PeriodSpendingBars } from '@/shared';
import { TextsLink } from './TextsSheet';

interface TargetSheetProps {
  proposal: SetupProposal;
  summary: SetupSummary;
  title: string;
  subtitle: string;
  /** 0 sets no target. */
  onSave: (targetMinor: number) => void;
  onClose: () => void;
}

export function TargetSheet({ proposal, summary, title, subtitle, onSave, onClose }: TargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = proposal.data.ledger;
  const { spending, targetMinor } = summary;
  const captures = useMemo(() => listSpendingCaptures(proposal, summary), [proposal, summary]);
  const { control, formState, handleSubmit } = useZodForm(z.object({ target: createAmountSchema(currency) }), {
    target: targetMinor > 0 ? formatDecimal(targetMinor, currency) : '',
  });

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={formState.isDirty}
      secondaryAction={{ label: t('moneySetup.leaveOut'), onPress: () => onSave(0) }}
      onSave={handleSubmit(({ target }) => onSave(target))}
      onClose={onClose}
    >
      {spending && (
        <Card className="gap-2">
          <PeriodSpendingBars suggestion={spending} currency={currency} />
        </Card>
      )}
      <AmountField control={control} name="target" currency={currency} label={title} />
      <TextsLink title={title} captures={captures} />
    </FormSheet>
  );
}
