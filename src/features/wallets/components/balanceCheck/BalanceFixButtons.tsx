import { planBalanceFix, type BalanceFix } from '@safi/core/capture';
import { planActiveDay } from '@safi/core/ledger';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';

export function BalanceFixButtons({ walletId, isBankHigher }: { walletId: string; isBankHigher: boolean }): ReactNode {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const commitWithUndo = useUndoableCommit();

  function fixBalance(fields: Pick<BalanceFix, 'kind' | 'note'>): Promise<void> {
    const fix = { ...fields, walletId, transactionId: idGenerator.createId() };
    return commitWithUndo(
      (data) => [...planBalanceFix(data, fix), ...planActiveDay(data, clock.getNow())],
      t('wallets.check.fixed'),
    );
  }

  return (
    <View className="gap-2">
      <Button
        label={t(isBankHigher ? 'wallets.check.addIncome' : 'wallets.check.addExpense')}
        size="small"
        onPress={() => fixBalance({ kind: 'missingEntry', note: t('wallets.check.entryName') })}
      />
      <Button
        label={t('wallets.check.adjust')}
        variant="tonal"
        size="small"
        onPress={() => fixBalance({ kind: 'adjustment' })}
      />
    </View>
  );
}
