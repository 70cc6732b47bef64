import { getSpentAmount, listLimits, planBudget, suggestLimit } from '@safi/core/budgets';
import { getPayPeriod, getRangeTotals } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import { getCategory } from '@safi/core/reference';
import Redo2 from 'lucide-react-native/icons/redo-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AmountField, Button, createAmountSchema, RowGroup, Sheet, SwitchRow, useZodForm } from '@/components';
import { useNotificationPermission } from '@/features/reminders';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { SuggestionCard } from './SuggestionCard';
import { TargetPreview } from './TargetPreview';

interface LimitSheetProps {
  /** Undefined edits the monthly target. */
  categoryId?: string;
  onClose: () => void;
}

export function LimitSheet({ categoryId, onClose }: LimitSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatName } = useFormatter();
  const { requestPermission } = useNotificationPermission();
  const commitWithUndo = useUndoableCommit();
  const data = useAccountData();
  const today = useToday();

  const { currency } = data.ledger;
  const kind = categoryId === undefined ? 'target' : 'limit';
  const name = categoryId === undefined ? t('budgets.target') : formatName(getCategory(data, categoryId));
  const period = getPayPeriod(data, today);
  const currentLimit = listLimits(data, period).find((limit) => limit.categoryId === categoryId);
  const spentMinor = getSpentAmount(getRangeTotals(data, period, 'budget'), categoryId);
  const suggestion = suggestLimit(data, today, categoryId);
  const form = useZodForm(z.object({ limit: createAmountSchema(currency), hasCarryOver: z.boolean() }), {
    limit: currentLimit ? formatDecimal(currentLimit.limitMinor, currency) : '',
    hasCarryOver: currentLimit?.hasCarryOver === true,
  });
  const [limitText, hasCarryOver] = useWatch({ control: form.control, name: ['limit', 'hasCarryOver'] });

  async function commitLimit(limitMinor: number, message: string): Promise<void> {
    await commitWithUndo(
      (latestData) => planBudget(latestData, { categoryId, limitMinor, hasCarryOver }, today),
      message,
    );
    onClose();
  }

  async function saveLimit({ limit }: { limit: number }): Promise<void> {
    await commitLimit(limit, t('budgets.editor.saved', { name, amount: formatMoney(limit, currency) }));
    // A saved limit is the first moment at which the brief and the budget warnings have something to report.
    await requestPermission();
  }

  return (
    <Sheet
      isOpen
      title={name}
      subtitle={t('budgets.editor.effectivePeriod')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.actions.save')} onPress={form.handleSubmit(saveLimit)} />}
    >
      <AmountField
        control={form.control}
        name="limit"
        label={t(`budgets.editor.${kind}.field`)}
        hint={t(`budgets.editor.${kind}.hint`, { amount: formatMoney(spentMinor, currency) })}
        currency={currency}
        isLarge
        autoFocus={!suggestion}
      />
      {kind === 'target' && <TargetPreview targetText={limitText} />}
      {kind === 'limit' && (
        <RowGroup>
          <SwitchRow
            icon={Redo2}
            tint="green"
            title={t('budgets.editor.carryOver')}
            subtitle={t('budgets.editor.carryOverHint')}
            value={hasCarryOver}
            onChange={(value) => form.setValue('hasCarryOver', value, { shouldDirty: true })}
          />
        </RowGroup>
      )}
      {suggestion && (
        <SuggestionCard
          suggestion={suggestion}
          currency={currency}
          onApply={() =>
            form.setValue('limit', formatDecimal(suggestion.limitMinor, currency), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      {currentLimit && (
        <Button
          variant="plain"
          size="small"
          label={t(`budgets.editor.${kind}.remove`)}
          onPress={() => commitLimit(0, t(`budgets.editor.${kind}.removed`))}
        />
      )}
    </Sheet>
  );
}
