import { planWriteOffDebt, suggestDebtWalletId, type DebtProgress } from '@safi/core/plans';
import CheckCheck from 'lucide-react-native/icons/check-check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionMenu, Button, Columns, type MenuAction } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { MovementSheet, type MovementRequest } from '../../movements/MovementSheet';

export function DebtActions({ progress: { debt, status, remainingMinor } }: { progress: DebtProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { clock } = useServices();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();
  const [request, setRequest] = useState<MovementRequest>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const hasBalance = status !== 'settled';
  const loan = { title: t(`debts.${debt.direction}.addMore`), isIncrease: true };
  const repayment = { title: t('debts.addRepayment'), isIncrease: status === 'overpaid', maxMinor: remainingMinor };
  const settleActions: MenuAction[] = [
    {
      icon: CheckCheck,
      tint: 'green',
      label: t('debts.repayInFull'),
      subtitle: formatMoney(remainingMinor, debt.currency),
      onPress: () => setRequest({ ...repayment, initialMinor: remainingMinor }),
    },
    {
      icon: HandHeart,
      tint: 'rose',
      label: t('debts.writeOff'),
      subtitle: t('debts.writeOffHint'),
      onPress: () =>
        commitWithUndo((latestData) => planWriteOffDebt(latestData, debt, clock.getNow()), t('debts.settledToast')),
    },
  ];

  return (
    <View className="gap-2.5">
      <Columns>
        <Button variant="tonal" label={loan.title} onPress={() => setRequest(loan)} />
        {hasBalance && <Button variant="tonal" label={t('debts.settle')} onPress={() => setIsMenuOpen(true)} />}
      </Columns>
      {hasBalance && <Button label={repayment.title} onPress={() => setRequest(repayment)} />}
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('debts.settle')}
        subtitle={debt.name}
        actions={settleActions}
      />
      {request && (
        <MovementSheet
          plan={debt}
          request={{ ...request, initialWalletId: suggestDebtWalletId(data, debt) }}
          onClose={() => setRequest(undefined)}
        />
      )}
    </View>
  );
}
