import { getDayOfMonth, type PaySchedule } from '@safi/core/calendar';
import { sumMonthlyCosts, type PaymentChoice, type PaymentLine } from '@safi/core/home';
import { getSuggestedPlanKind, isMonthly } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { useState, type ReactNode } from 'react';

import {
  CategoryAvatar,
  ItemRow,
  LinkButton,
  Notice,
  RowGroup,
  SectionHeader,
  SelectionMark,
  Touchable,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useFormatDayOfMonth } from '@/shared';
import { PaymentSheet } from './PaymentSheet';

const COLLAPSED_ROW_COUNT = 3;

interface PaymentsSectionProps {
  data: AccountData;
  lines: readonly PaymentLine[];
  paySchedule: PaySchedule;
  onChange: (paymentId: string, choice: PaymentChoice) => void;
}

interface PaymentRowProps extends Omit<PaymentsSectionProps, 'lines'> {
  line: PaymentLine;
  onOpen: () => void;
}

function usePaymentSubtitle({ payment, choice }: PaymentLine, paySchedule: PaySchedule): string {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const day = useFormatDayOfMonth()(getDayOfMonth(choice.rule.nextDate));
  if (!choice.isIncluded) return t('moneySetup.leftOut');
  const isUnnamedDebit = payment.merchant === '' && payment.direction === 'debit';
  const planKind = getSuggestedPlanKind(payment);
  const monthlyDay =
    payment.kind === 'salary' && paySchedule.kind === 'lastWorkingDay'
      ? t('budgets.payPeriod.summary.lastWorkingDay')
      : t(`moneySetup.payments.${isUnnamedDebit ? 'transferAround' : 'around'}`, { day });
  return formatDetails(
    isMonthly(payment) ? monthlyDay : t(`recurring.every.${payment.frequency}`, { count: payment.interval }),
    payment.hasVaryingAmount && t('recurring.detail.varies'),
    planKind && t(`moneySetup.plans.${planKind}.${choice.term ? 'name' : 'guess'}`),
  );
}

function PaymentRow({ data, line, paySchedule, onChange, onOpen }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails, formatMoney } = useFormatter();
  const { payment, choice, isLikelyRent } = line;
  const { name, template } = choice.rule;
  const formatValue = template.currency === data.ledger.currency ? formatAmount : formatMoney;
  return (
    <ItemRow
      leading={<CategoryAvatar category={getCategory(data, template.categoryId)} />}
      title={formatDetails(
        isLikelyRent ? t('moneySetup.payments.guess', { name }) : name,
        formatValue(template.amountMinor, template.currency),
      )}
      titleColor={choice.isIncluded ? undefined : 'secondary'}
      subtitle={usePaymentSubtitle(line, paySchedule)}
      control={
        <Touchable
          role="checkbox"
          aria-checked={choice.isIncluded}
          accessibilityLabel={t('moneySetup.payments.include', { name })}
          className="-me-2.5 h-11 w-11 items-center justify-center"
          onPress={() => onChange(payment.id, { ...choice, isIncluded: !choice.isIncluded })}
        >
          <SelectionMark isSelected={choice.isIncluded} />
        </Touchable>
      }
      onPress={onOpen}
    />
  );
}

export function PaymentsSection({ data, lines, paySchedule, onChange }: PaymentsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(lines.length <= COLLAPSED_ROW_COUNT + 1);
  const [openLine, setOpenLine] = useState<PaymentLine>();
  const hiddenLines = isExpanded
    ? []
    : lines.slice(COLLAPSED_ROW_COUNT).filter(({ payment }) => payment.direction === 'debit');
  const isAllMonthly = lines.every(({ payment }) => isMonthly(payment));

  return (
    <>
      <SectionHeader title={t(isAllMonthly ? 'moneySetup.payments.monthly' : 'moneySetup.payments.repeating')} />
      {lines.length === 0 ? (
        <Notice message={t('moneySetup.payments.none')} />
      ) : (
        <RowGroup>
          {lines
            .filter((line) => !hiddenLines.includes(line))
            .map((line) => (
              <PaymentRow
                key={line.payment.id}
                data={data}
                line={line}
                paySchedule={paySchedule}
                onChange={onChange}
                onOpen={() => setOpenLine(line)}
              />
            ))}
          {hiddenLines.length > 0 && (
            <LinkButton
              className="px-3.5"
              label={t('moneySetup.payments.more', {
                count: hiddenLines.length,
                amount: formatAmount(sumMonthlyCosts(hiddenLines, data.ledger.currency), data.ledger.currency),
              })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
      {openLine && (
        <PaymentSheet
          data={data}
          line={openLine}
          onChange={(choice) => onChange(openLine.payment.id, choice)}
          onClose={() => setOpenLine(undefined)}
        />
      )}
    </>
  );
}
