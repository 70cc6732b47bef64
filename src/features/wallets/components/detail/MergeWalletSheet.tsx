import { isWalletShared } from '@safi/core/account';
import type { Wallet } from '@safi/core/records';
import { getMergedBalance, isUsedByOtherMember, listMergeTargets } from '@safi/core/wallets';
import { useMemo, useState, type ReactNode } from 'react';

import { Button, ItemRow, Notice, RowGroup, SelectionMark, Sheet, WALLET_ICONS } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';
import { useWalletActions } from '../../hooks/useWalletActions';

function MergeResult({ source, target }: { source: Wallet; target: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { clock } = useServices();
  const data = useAccountData();
  // Computed once for each mount: the sheet renders again after the merge has deleted `source`.
  const [balanceMinor] = useState(() =>
    getMergedBalance(data, { sourceId: source.id, targetId: target.id }, clock.getNow()),
  );
  const amount = balanceMinor === undefined ? undefined : formatMoney(balanceMinor, target.currency);
  const result = t('wallets.merge.result', { name: source.name, target: target.name });
  const isShared = [source, target].some(({ id }) => isWalletShared(data, id));
  return (
    <Notice
      tint="blue"
      title={amount && t('wallets.merge.balance', { target: target.name, amount })}
      message={isShared ? `${result} ${t('wallets.merge.sharing')}` : result}
    />
  );
}

/** Merges `wallet` into the wallet that the user picks, and shows that one. */
export function MergeWalletSheet({ wallet, onClose }: { wallet: Wallet; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatLast4 } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { mergeWallet } = useWalletActions(wallet);
  const [targetId, setTargetId] = useState<string>();
  const isRefused = useMemo(() => isUsedByOtherMember(data, wallet.id), [data, wallet.id]);
  const targets = listMergeTargets(data, wallet);
  const target = targets.find(({ id }) => id === targetId);
  const { name } = wallet;

  async function mergeIntoTarget(): Promise<void> {
    if (!target) return;
    await mergeWallet(target);
    navigation.replace('WalletDetail', { walletId: target.id });
  }

  if (isRefused) {
    return (
      <Sheet isOpen onClose={onClose} title={t('wallets.merge.title')}>
        <Notice tint="amber" message={t('wallets.merge.usedByMember')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('wallets.merge.title')}
      subtitle={t('wallets.merge.question', { name })}
      footer={
        <>
          {target && <MergeResult key={target.id} source={wallet} target={target} />}
          <Button label={t('wallets.merge.action')} isDisabled={!target} onPress={mergeIntoTarget} />
        </>
      }
    >
      <RowGroup>
        {targets.map((option) => (
          <ItemRow
            key={option.id}
            {...WALLET_ICONS[option.type]}
            role="radio"
            aria-checked={option === target}
            title={option.name}
            subtitle={formatDetails(
              t(`common.walletTypes.${option.type}`),
              ...option.last4.map((digits) => formatLast4(digits)),
              option.archived && t('wallets.archive.label'),
            )}
            accessory={<SelectionMark isSelected={option === target} />}
            onPress={() => setTargetId(option.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
