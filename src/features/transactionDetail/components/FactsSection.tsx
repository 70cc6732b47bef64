import { findWallet, isOwnMovement } from '@safi/core/ledger';
import { getMerchantKey } from '@safi/core/reference';
import { getCategoryKind } from '@safi/core/transactions';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup, WALLET_ICONS } from '@/components';
import { AuthorRow } from '@/features/sharedLedger';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { CategoryPickerRow } from './CategoryPickerRow';
import { MerchantRow } from './MerchantRow';
import type { SectionProps } from './sectionProps';

/** The category, the wallets in the order that the money moved, and the note. */
export function FactsSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatLast4 } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { direction, walletId, counterpartWalletId, merchant = '', splits, note } = transaction;
  const isMovement = isOwnMovement(transaction);

  function renderWallet(id: string | undefined, labelKey: 'wallet' | 'from' | 'to'): ReactNode {
    const wallet = findWallet(data, id);
    if (!wallet) return null;
    return (
      <ItemRow
        {...WALLET_ICONS[wallet.type]}
        title={wallet.name}
        subtitle={t(`transactions.form.${labelKey}`)}
        value={wallet.last4[0] && formatLast4(wallet.last4[0])}
        hasChevron
        onPress={() => navigation.navigate('WalletDetail', { walletId: wallet.id })}
      />
    );
  }

  return (
    <RowGroup>
      {getCategoryKind(transaction) && !splits && <CategoryPickerRow transaction={transaction} />}
      {!isMovement && renderWallet(walletId, 'wallet')}
      {isMovement && renderWallet(direction === 'debit' ? walletId : counterpartWalletId, 'from')}
      {isMovement && renderWallet(direction === 'debit' ? counterpartWalletId : walletId, 'to')}
      {getMerchantKey(merchant) !== '' && !isMovement && <MerchantRow merchant={merchant} />}
      {data.ledger.isShared && <AuthorRow createdBy={transaction.createdBy} />}
      {Boolean(note) && (
        <ItemRow icon={StickyNote} title={t('transactions.form.note')} subtitle={formatDetails(note)} />
      )}
    </RowGroup>
  );
}
