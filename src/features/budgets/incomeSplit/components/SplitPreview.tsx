import { allocateIncome, SHARE_NAMES, sumPercents } from '@safi/core/budgets';
import { estimateMonthlyIncome } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Divider, KeyValueRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { parsePreviewAmount } from '@/shared';
import { useAccountData } from '@/storage';
import { parsePercents, type SplitFormControl } from '../splitForm';
import { ShareBar } from './ShareBar';

const UNKNOWN_AMOUNT = '–';

/** Shows the monthly amount of each share while the shares total 100%. */
export function SplitPreview({ control }: { control: SplitFormControl }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const [percentTexts, incomeText] = useWatch({ control, name: ['percents', 'monthlyIncome'] });
  const { currency } = data.ledger;
  const percents = parsePercents(percentTexts);
  const incomeMinor = parsePreviewAmount(incomeText, currency) || estimateMonthlyIncome(data, today);
  const amounts = sumPercents(percents) === 100 ? allocateIncome(incomeMinor, percents) : undefined;

  return (
    <Card className="gap-3">
      <ShareBar percents={percents} />
      <Divider />
      <View>
        {SHARE_NAMES.map((name) => (
          <KeyValueRow
            key={name}
            label={t(`incomeSplit.shares.${name}`)}
            value={amounts ? t('plans.perMonth', { amount: formatMoney(amounts[name], currency) }) : UNKNOWN_AMOUNT}
          />
        ))}
      </View>
    </Card>
  );
}
