import { isUnreadableRow, type PreviewRow, type SkippedRow } from '@safi/core/capture';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AmountText, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';

const MAX_TEXT_LENGTH = 160;

const ROW_ICONS = {
  debit: { icon: ArrowUpRight, tint: 'orange' },
  credit: { icon: ArrowDownLeft, tint: 'green' },
  possibleDuplicate: { icon: Copy, tint: 'amber' },
  imported: { icon: Check, tint: 'blue' },
  matched: { icon: Check, tint: 'blue' },
  skipped: { icon: Minus, tint: 'neutral' },
  unreadable: { icon: TriangleAlert, tint: 'amber' },
} as const;

export function PreviewListRow({ item, currency }: { item: PreviewRow | SkippedRow; currency: string }): ReactNode {
  const { t, language } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();

  if ('reason' in item) {
    return (
      <ItemRow
        {...ROW_ICONS[isUnreadableRow(item) ? 'unreadable' : 'skipped']}
        title={t(`statementImport.skipReasons.${item.reason}`)}
        subtitle={isolateNumber(item.text.slice(0, MAX_TEXT_LENGTH), language)}
      />
    );
  }

  const { row, status } = item;
  const isCredit = row.direction === 'credit';
  const isDoubtful = status === 'new' && row.isDoubtful;
  return (
    <ItemRow
      {...ROW_ICONS[status === 'new' ? row.direction : status]}
      {...(isDoubtful && ROW_ICONS.unreadable)}
      title={row.description.slice(0, MAX_TEXT_LENGTH) || t(`statementImport.roles.${row.direction}`)}
      subtitle={formatDetails(
        formatDate(row.date, 'short'),
        isDoubtful && t('statementImport.doubtfulRow'),
        status === 'new' ? undefined : t(`statementImport.statuses.${status}`),
      )}
      trailing={
        <AmountText
          amountMinor={row.amountMinor}
          currency={currency}
          hasCurrencyLabel={false}
          color={isCredit ? 'income' : undefined}
          sign={isCredit ? 'always' : 'never'}
        />
      }
    />
  );
}
