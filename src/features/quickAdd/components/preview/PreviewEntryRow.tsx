import { findCapturedDuplicate } from '@safi/core/capture';
import { findWallet, isOwnMovement, UNTRACKED_DEBT_ID } from '@safi/core/ledger';
import type { EntryRow } from '@safi/core/quickAdd';
import { findMissingRate } from '@safi/core/transactions';
import { includeCashWallet } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { ItemRow, Text } from '@/components';
import { TransactionAmount, useTransactionDisplay } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

interface PreviewEntryRowProps {
  row: EntryRow;
  onPress: () => void;
}

export function PreviewEntryRow({ row: { transaction, newDebt }, onPress }: PreviewEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails } = useFormatter();
  const data = includeCashWallet(useAccountData());
  const { title, icon, tint, description } = useTransactionDisplay(data, transaction);
  const walletName = !isOwnMovement(transaction) && findWallet(data, transaction.walletId)?.name;

  function getWarning(): string | undefined {
    if (findCapturedDuplicate(data, transaction)) return t('quickAdd.warnings.duplicate');
    return findMissingRate(data, transaction) && t('quickAdd.warnings.missingRate');
  }
  function getDebtCaption(): string | undefined {
    if (transaction.link?.id === UNTRACKED_DEBT_ID) return t('quickAdd.untrackedDebt');
    return newDebt && t(`quickAdd.newDebt.${newDebt.direction}`);
  }

  const warning = getWarning();
  const caption = warning ?? getDebtCaption();

  return (
    <ItemRow
      icon={icon}
      tint={tint}
      title={title}
      subtitle={formatDetails(description, walletName, formatDay(transaction.localDate))}
      trailing={
        <TransactionAmount transaction={transaction} hasCurrencyLabel={transaction.currency !== data.ledger.currency} />
      }
      accessibilityHint={t('quickAdd.editTitle')}
      onPress={onPress}
    >
      {caption !== undefined && (
        <Text variant="caption" color={warning === undefined ? 'link' : 'warning'}>
          {caption}
        </Text>
      )}
    </ItemRow>
  );
}
