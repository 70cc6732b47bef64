import type { ExportReport } from '@safi/core/backup';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Columns, Divider, ItemRow, KeyValueRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { ExportFormat } from '../hooks/useShareExport';

const FORMAT_ICONS = { pdf: { icon: FileText, tint: 'rose' }, csv: { icon: FileSpreadsheet, tint: 'green' } } as const;

export function ExportPreview({ report, format }: { report: ExportReport; format: ExportFormat }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDateRange, formatMoney } = useFormatter();
  const { currency } = useAccountData().ledger;
  const totals = [
    { label: t('dataExport.income'), amountMinor: report.totals.incomeMinor, color: 'income' },
    { label: t('dataExport.spent'), amountMinor: report.totals.spentMinor, color: 'foreground' },
  ] as const;

  const formatBalance = (balanceMinor: number | undefined, walletCurrency: string): string =>
    balanceMinor === undefined
      ? t('wallets.unknown.label')
      : formatMoney(balanceMinor, walletCurrency, { fraction: 'always' });

  return (
    <View className="gap-3">
      <ItemRow
        isFlush
        {...FORMAT_ICONS[format]}
        title={formatDateRange(report.range)}
        subtitle={t('transactions.list.count', { count: report.transactionCount })}
      />
      <Columns>
        {totals.map(({ label, ...amountProps }) => (
          <View key={label} className="rounded-inset bg-background px-3 py-2.5">
            <Text variant="caption">{label}</Text>
            <AmountText {...amountProps} currency={currency} hasCurrencyLabel />
          </View>
        ))}
      </Columns>
      <Divider />
      <View>
        <Text variant="label">{t(`dataExport.formats.${format}.walletFigure`)}</Text>
        {report.statements.map(({ wallet, closingMinor, lines }) => (
          <KeyValueRow
            key={wallet.id}
            label={wallet.name}
            value={format === 'pdf' ? formatBalance(closingMinor, wallet.currency) : formatCount(lines.length)}
          />
        ))}
      </View>
    </View>
  );
}
