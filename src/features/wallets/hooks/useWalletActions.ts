import type { Wallet } from '@safi/core/records';
import { planAdjustBalance, planCloseWallet, planDeleteWallet, planSetArchived } from '@safi/core/wallets';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';

interface WalletActions {
  adjustBalance: (balanceMinor: number) => Promise<void>;
  archiveWallet: () => Promise<void>;
  /** Sets the wallet to zero and archives it. */
  closeWallet: () => Promise<void>;
  restoreWallet: () => Promise<void>;
  deleteWallet: () => Promise<void>;
}

/** Each action offers Undo. */
export function useWalletActions({ id: walletId, name }: Wallet): WalletActions {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const commitWithUndo = useUndoableCommit();
  const archivedMessage = t('wallets.archive.done', { name });

  return {
    adjustBalance: (balanceMinor) =>
      commitWithUndo(
        (data) =>
          planAdjustBalance(data, { walletId, balanceMinor, transactionId: idGenerator.createId() }, clock.getNow()),
        (changes) => t(changes.length > 0 ? 'wallets.adjust.done' : 'wallets.adjust.unchanged'),
      ),
    archiveWallet: () => commitWithUndo((data) => planSetArchived(data, walletId, true), archivedMessage),
    closeWallet: () =>
      commitWithUndo(
        (data) => planCloseWallet(data, { walletId, transactionId: idGenerator.createId() }, clock.getNow()),
        archivedMessage,
      ),
    restoreWallet: () =>
      commitWithUndo((data) => planSetArchived(data, walletId, false), t('wallets.archive.restored', { name })),
    deleteWallet: () => commitWithUndo((data) => planDeleteWallet(data, walletId), t('wallets.remove.done', { name })),
  };
}
