import { planLinkDebt } from '@safi/core/capture';
import { isOwnMovement } from '@safi/core/ledger';
import {
  canLinkToPlan,
  canWithdrawFromGoal,
  findNearestOccurrence,
  getLoanDirection,
  getOccurrenceLink,
  listDebtProgress,
  planLinkTransaction,
} from '@safi/core/plans';
import type { Circle, Debt, Goal, Transaction, TransactionLink } from '@safi/core/records';
import Plus from 'lucide-react-native/icons/plus';

import { resolveCategoryIcon, type MenuAction } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { PLAN_ICONS, useFormatDueMonth, useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

/** Returns one action for each way in which `transaction` can join a debt, a circle or a goal. */
export function useLinkActions(transaction: Transaction): MenuAction[] {
  const { t } = useTranslation();
  const formatDueMonth = useFormatDueMonth();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const data = useAccountData();
  const today = useToday();
  const commitWithUndo = useUndoableCommit();
  const { id: transactionId, direction } = transaction;

  function linkTransaction(name: string, link: TransactionLink): Promise<void> {
    return commitWithUndo(
      (latestData) =>
        link.kind === 'debt'
          ? planLinkDebt(latestData, transactionId, link.id, clock.getNow())
          : planLinkTransaction(latestData, transactionId, link),
      t('recurring.link.linked', { name }),
    );
  }

  function buildDebtAction({ id, name, ...debt }: Debt): MenuAction {
    const label = t(`plans.link.${getLoanDirection(debt) === direction ? 'loan' : 'repayment'}.${direction}`, { name });
    return { ...PLAN_ICONS.debt, label, onPress: () => linkTransaction(name, { kind: 'debt', id }) };
  }

  function listCircleActions(circle: Circle): MenuAction[] {
    const occurrence = findNearestOccurrence(data, circle, transaction);
    if (!occurrence) return [];
    const subtitle =
      direction === 'debit'
        ? t('circles.paymentFor', { month: formatDueMonth(occurrence.dueDate) })
        : t('circles.payout');
    const onPress = (): Promise<void> => linkTransaction(circle.name, getOccurrenceLink(occurrence));
    return [{ ...PLAN_ICONS.circle, label: circle.name, subtitle, onPress }];
  }

  function listGoalActions(goal: Goal): MenuAction[] {
    const { id, name, icon, tint } = goal;
    // The direction of a movement between own wallets does not say which of them holds the savings.
    const withdrawalFlags = isOwnMovement(transaction) ? [false, true] : [direction === 'credit'];
    const allowedFlags = withdrawalFlags.filter(
      (isWithdrawal) => !isWithdrawal || canWithdrawFromGoal(data, goal, transaction),
    );
    return allowedFlags.map((isWithdrawal) => ({
      icon: resolveCategoryIcon(icon),
      tint,
      label: t(isWithdrawal ? 'plans.link.withdrawal' : 'plans.link.contribution', { name }),
      onPress: () => linkTransaction(name, { kind: 'goal', id, isWithdrawal }),
    }));
  }

  const goalActions = canLinkToPlan(data, transaction, 'goal') ? data.goals.flatMap(listGoalActions) : [];
  if (!canLinkToPlan(data, transaction, 'debt')) return goalActions;

  const openDebts = listDebtProgress(data, today).filter(({ status }) => status !== 'settled');
  return [
    ...openDebts.map(({ debt }) => buildDebtAction(debt)),
    {
      icon: Plus,
      tint: PLAN_ICONS.debt.tint,
      label: t(`plans.link.newLoan.${direction}`),
      onPress: () => navigation.navigate('DebtForm', { transactionId }),
    },
    ...data.circles.flatMap(listCircleActions),
    ...goalActions,
  ];
}
