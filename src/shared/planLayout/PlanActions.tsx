import { isLedgerOwner } from '@safi/core/ledger';
import { listLinkedTransactions, planDeletePlan, type PlanCollection } from '@safi/core/plans';
import type { PlanRecord } from '@safi/core/records';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { IconButton, requestConfirmation } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useUndoableCommit } from '../undo/useUndoableCommit';

interface PlanActionsProps {
  collection: PlanCollection;
  plan: PlanRecord;
  onEdit: () => void;
}

/** The header buttons of a plan's detail screen. */
export function PlanActions({ collection, plan: { id, name }, onEdit }: PlanActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();
  if (!isLedgerOwner(data)) return null;

  async function deletePlan(): Promise<void> {
    const hasTransactions = listLinkedTransactions(data, id).some(({ deleted }) => !deleted);
    const confirmation = {
      title: t('plans.deleteTitle', { name }),
      message: t(`${collection}.deleteMessage`),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    };
    if (hasTransactions && !(await requestConfirmation(confirmation))) return;
    await commitWithUndo((latestData) => planDeletePlan(latestData, collection, id), t('plans.deleted', { name }));
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Pencil} accessibilityLabel={t('common.actions.edit')} onPress={onEdit} />
      <IconButton icon={Trash2} accessibilityLabel={t('common.actions.delete')} onPress={deletePlan} />
    </>
  );
}
