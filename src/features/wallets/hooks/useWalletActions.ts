import { planKeepPrivate } from '@safi/core/account';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';
import {
  planCloseWallet,
  planCorrectBalance,
  planDeleteWallet,
  planMergeWallets,
  planMoveSchedules,
  planSetArchived,
} from '@safi/core/wallets';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';

interface WalletActions {
  correctBalance: (balanceMinor: number) => Promise<void>;
  mergeWallet: (target: Wallet) => Promise<void>;
  /** Its rules and plans move to the wallet `scheduleTargetId`. Without one, its rules are paused. */
  archiveWallet: (scheduleTargetId?: string) => Promise<void>;
  /** Sets the wallet to zero and archives it. */
  closeWallet: (scheduleTargetId?: string) => Promise<void>;
  restoreWallet: () => Promise<void>;
  deleteWallet: () => Promise<void>;
}

/** Each action offers Undo. */
export function useWalletActions({ id: walletId, name }: Wallet): WalletActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();

  function commitArchive(
    targetId: string | undefined,
    planWallet: (data: AccountData) => RecordChange[],
  ): Promise<void> {
    return commitWithUndo(
      (data) => [...planMoveSchedules(data, { sourceId: walletId, targetId }, clock.getNow()), ...planWallet(data)],
      t('wallets.archive.done', { name }),
    );
  }

  return {
    correctBalance: (balanceMinor) =>
      commitWithUndo(
        (data) => planCorrectBalance(data, { walletId, balanceMinor }, clock.getNow()),
        t('wallets.correct.done'),
      ),
    mergeWallet: (target) =>
      commitWithUndo(
        (data) =>
          planKeepPrivate(data, planMergeWallets(data, { sourceId: walletId, targetId: target.id }), clock.getNow()),
        t('wallets.merge.done', { name, target: target.name }),
      ),
    archiveWallet: (targetId) => commitArchive(targetId, (data) => planSetArchived(data, walletId, true)),
    closeWallet: (targetId) => commitArchive(targetId, (data) => planCloseWallet(data, walletId, clock.getNow())),
    restoreWallet: () =>
      commitWithUndo((data) => planSetArchived(data, walletId, false), t('wallets.archive.restored', { name })),
    deleteWallet: () => commitWithUndo((data) => planDeleteWallet(data, walletId), t('wallets.remove.done', { name })),
  };
}
