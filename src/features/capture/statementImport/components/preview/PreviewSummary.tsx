import type { ImportPreview } from '@safi/core/capture';
import { getCurrencyLabel } from '@safi/core/reference';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Columns, GradientCard, Icon, StatTile, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, language } = useTranslation();
  const { formatDateRange, formatDetails } = useFormatter();
  const { rows, range, balanceCheck, debitMinor, creditMinor, target } = preview;
  const { name, currency } = target.wallet;
  if (!range) return null;

  return (
    <>
      <GradientCard>
        <Text variant="callout" color="onPrimary">
          {formatDetails(name, getCurrencyLabel(currency, language))}
        </Text>
        <Text variant="title" color="onPrimary">
          {t('statementImport.preview.transactionCount', { count: rows.length })}
        </Text>
        <Text variant="callout" color="onPrimary">
          {formatDateRange(range)}
        </Text>
        {balanceCheck.status === 'matches' && (
          <View className="mt-3 flex-row items-center gap-1.5">
            <Icon icon={BadgeCheck} size={16} color="onPrimary" />
            <Text variant="caption" color="onPrimary" className="flex-1">
              {t('statementImport.preview.balanceMatches')}
            </Text>
          </View>
        )}
      </GradientCard>
      <Columns>
        <StatTile
          label={t('statementImport.roles.debit')}
          value={<AmountText amountMinor={debitMinor} currency={currency} size="medium" />}
        />
        <StatTile
          label={t('statementImport.roles.credit')}
          value={<AmountText amountMinor={creditMinor} currency={currency} size="medium" color="income" />}
        />
      </Columns>
    </>
  );
}
