import { isAssetWallet, isLedgerOwner } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { getAssetPair } from '@safi/core/wallets';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';

import { Columns, Icon, joinClasses, Text, Touchable, useIsStacked, type Action } from '@/components';
import { RateSheet } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { CashCountSheet } from '../../cashCount/CashCountSheet';
import { useTransferAction } from '../../hooks/useTransferAction';
import { CorrectBalanceSheet } from '../balance/CorrectBalanceSheet';

function ActionTile({ icon, label, onPress }: Required<Action>): ReactNode {
  const isStacked = useIsStacked();
  return (
    <Touchable
      onPress={onPress}
      className={joinClasses(
        'grow items-center rounded-card border border-border bg-card py-3',
        isStacked ? 'flex-row gap-3 px-3.5' : 'gap-1 px-1.5',
      )}
    >
      <Icon icon={icon} size={20} color="link" />
      <Text
        variant="caption"
        weight="semibold"
        color="foreground"
        align={isStacked ? 'start' : 'center'}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function WalletActions({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = isLedgerOwner(useAccountData());
  const transferAction = useTransferAction(wallet);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);
  const walletId = wallet.id;

  if (!isAssetWallet(wallet)) {
    return (
      <>
        <Columns>
          <ActionTile
            icon={Plus}
            label={t('wallets.detail.addTransaction')}
            onPress={() => navigation.push('TransactionForm', { walletId })}
          />
          <ActionTile icon={ArrowLeftRight} {...transferAction} />
          <ActionTile
            icon={Scale}
            label={t(wallet.type === 'cash' ? 'wallets.correct.countCash' : 'wallets.correct.title')}
            onPress={openSheet}
          />
        </Columns>
        {isSheetOpen && wallet.type === 'cash' && <CashCountSheet count={{ wallet }} onClose={closeSheet} />}
        {isSheetOpen && wallet.type !== 'cash' && <CorrectBalanceSheet wallet={wallet} onClose={closeSheet} />}
      </>
    );
  }
  if (!canEdit) return null;
  return (
    <>
      <Columns>
        <ActionTile icon={Tag} label={t('rates.update')} onPress={openSheet} />
        <ActionTile
          icon={Scale}
          label={t('wallets.detail.changeUnits')}
          onPress={() => navigation.navigate('WalletForm', { walletId })}
        />
      </Columns>
      {isSheetOpen && <RateSheet {...getAssetPair(wallet)} onClose={closeSheet} />}
    </>
  );
}
