import { isOwnMovement } from '@safi/core/ledger';
import { planUnlinkTransaction } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { ActionMenu, Button, ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { PLAN_ICONS, useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { useLinkActions } from './useLinkActions';
import { useLinkedPlan } from './useLinkedPlan';

/** Shows the goal, debt or circle of `transaction`, or offers to link it to one. */
export function PlanLinkSection({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();
  const linkedPlan = useLinkedPlan(transaction);
  const actions = useLinkActions(transaction);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function unlinkTransaction(): Promise<void> {
    return commitWithUndo((latestData) => planUnlinkTransaction(latestData, transaction.id), t('plans.link.unlinked'));
  }

  if (linkedPlan) {
    const unlinkButton = canChangeTransaction(data, transaction) && (
      <Button variant="tonal" size="small" label={t('recurring.link.unlink')} onPress={unlinkTransaction} />
    );
    return (
      <RowGroup>
        <ItemRow {...linkedPlan} control={unlinkButton} />
      </RowGroup>
    );
  }
  if (actions.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ItemRow
          {...PLAN_ICONS[isOwnMovement(transaction) ? 'goal' : 'debt']}
          title={t('plans.link.title')}
          subtitle={t(isOwnMovement(transaction) ? 'plans.link.goalHint' : 'plans.link.hint')}
          hasChevron
          onPress={() => setIsMenuOpen(true)}
        />
      </RowGroup>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('plans.link.menuTitle')}
        actions={actions}
      />
    </>
  );
}
