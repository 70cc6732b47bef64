import type { Transaction } from '@safi/core/records';
import { canChangeTransaction, canHaveWarranty, findWarranty } from '@safi/core/transactions';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { ReceiptRow } from './ReceiptRow';
import { WARRANTY_TINTS } from './WarrantyCard';
import { WarrantySheet } from './WarrantySheet';

export function ReceiptSection({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatter();
  const canChange = canChangeTransaction(useAccountData(), transaction);
  const warranty = findWarranty(transaction, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasReceiptRow = transaction.receiptPath !== undefined || (canChange && transaction.type !== 'adjustment');
  const hasWarrantyRow = warranty !== undefined || (canChange && canHaveWarranty(transaction));
  if (!hasReceiptRow && !hasWarrantyRow) return null;

  const dateKey = warranty?.status === 'expired' ? 'receipts.warranty.endedOn' : 'receipts.warranty.until';
  return (
    <>
      <RowGroup>
        {hasReceiptRow && <ReceiptRow transaction={transaction} canChange={canChange} />}
        {hasWarrantyRow && (
          <ItemRow
            icon={ShieldCheck}
            tint={WARRANTY_TINTS[warranty?.status ?? 'active']}
            title={t(warranty ? 'receipts.warranty.title' : 'receipts.warranty.add')}
            subtitle={warranty && t(dateKey, { date: formatDateWithYear(warranty.endDate) })}
            hasChevron={canChange}
            onPress={canChange ? () => setIsSheetOpen(true) : undefined}
          />
        )}
      </RowGroup>
      {isSheetOpen && <WarrantySheet transaction={transaction} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
