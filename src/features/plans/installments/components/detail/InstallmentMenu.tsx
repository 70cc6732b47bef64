import { planDeleteInstallmentPlan, planPayOffInstallments, type InstallmentProgress } from '@safi/core/plans';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { ActionMenu, IconButton, requestConfirmation, type MenuAction } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';

/** The header button of a plan's screen and its menu. */
export function InstallmentMenu({ progress }: { progress: InstallmentProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();
  const [isOpen, setIsOpen] = useState(false);
  const { plan, purchase, status, paidCount, remainingMinor } = progress;

  async function deletePlan(): Promise<void> {
    const confirmation = {
      title: t('installments.detail.undoConversionTitle'),
      message: t('installments.detail.undoConversionMessage'),
      confirmLabel: t('installments.detail.undoConversion'),
      isDestructive: true,
    };
    if (purchase && paidCount > 0 && !(await requestConfirmation(confirmation))) return;
    await commitWithUndo(
      (data) => planDeleteInstallmentPlan(data, plan.id),
      t(purchase ? 'installments.detail.conversionUndone' : 'installments.detail.deleted'),
    );
    navigation.goBack();
  }

  const editAction: MenuAction = {
    icon: Pencil,
    tint: 'blue',
    label: t('installments.form.editTitle'),
    onPress: () => navigation.navigate('InstallmentForm', { planId: plan.id }),
  };
  const payOffAction: MenuAction = {
    icon: CheckCheck,
    tint: 'green',
    label: t('installments.detail.payOff'),
    subtitle: t('installments.detail.payOffHint', { amount: formatMoney(remainingMinor, plan.currency) }),
    onPress: () =>
      commitWithUndo((data) => planPayOffInstallments(data, plan.id, clock.getNow()), t('installments.detail.paidOff')),
  };
  const deleteAction: MenuAction = {
    icon: purchase ? Undo2 : Trash2,
    label: t(purchase ? 'installments.detail.undoConversion' : 'installments.detail.delete'),
    subtitle: t(purchase ? 'installments.detail.undoConversionHint' : 'installments.detail.deleteHint'),
    isDestructive: true,
    onPress: deletePlan,
  };
  const actionsByStatus = {
    active: [editAction, payOffAction, deleteAction],
    completed: [editAction, deleteAction],
    cancelled: [deleteAction],
    refunded: [deleteAction],
  };

  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel={t('common.actions.more')} onPress={() => setIsOpen(true)} />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={plan.name}
        actions={actionsByStatus[status]}
      />
    </>
  );
}
