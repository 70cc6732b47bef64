import { getCategoryKind, getEntryLabel, type ExportMovement } from '@safi/core/capture';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AmountText, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

interface MovementRowProps {
  movement: ExportMovement;
  ledgerCurrency: string;
}

const ICONS = {
  debit: { icon: ArrowUpRight, tint: 'orange' },
  credit: { icon: ArrowDownLeft, tint: 'green' },
  neutral: { icon: ArrowLeftRight, tint: 'blue' },
  doubtful: { icon: TriangleAlert, tint: 'amber' },
} as const;

export function isDoubtfulMovement({ entry, counterpart }: ExportMovement): boolean {
  return entry.isDoubtful === true || counterpart?.isDoubtful === true;
}

export function MovementRow({ movement, ledgerCurrency }: MovementRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();
  const { entry, counterpart } = movement;
  const isDoubtful = isDoubtfulMovement(movement);
  const direction = entry.amountMinor < 0 ? 'debit' : 'credit';
  const kind = getCategoryKind(entry) ? direction : 'neutral';
  return (
    <ItemRow
      {...ICONS[isDoubtful ? 'doubtful' : kind]}
      title={
        counterpart ? t('transactions.kinds.transfer') : getEntryLabel(entry) || t(`statementImport.roles.${direction}`)
      }
      subtitle={formatDetails(
        formatDate(entry.date, 'short'),
        isDoubtful && t('statementImport.doubtfulRow'),
        counterpart ? t('appImport.route', { from: entry.account, to: counterpart.account }) : entry.account,
      )}
      trailing={
        <AmountText
          amountMinor={Math.abs(entry.amountMinor)}
          currency={entry.currency}
          hasCurrencyLabel={entry.currency !== ledgerCurrency}
          color={kind === 'credit' ? 'income' : undefined}
          sign={direction === 'credit' ? 'always' : 'never'}
        />
      }
    />
  );
}
