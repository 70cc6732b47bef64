import { getInstant, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { isAssetWallet } from '@safi/core/ledger';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';

import { appendSharingStep, findSharingChoice, planSharingChoice } from './sharingChoices';

const WALLET_SHARING_KINDS = ['spending', 'income'] as const;

export interface WalletSharingKey {
  sharedLedgerId: string;
  walletId: string;
}

/** What one wallet shares from now on. */
export interface WalletSharing {
  sharesSpending: boolean;
  sharesIncome: boolean;
  isJoint: boolean;
  /** Undefined while nothing is shared. */
  startDate?: LocalDate;
}

export function getWalletSharing(data: AccountData, { sharedLedgerId, walletId }: WalletSharingKey): WalletSharing {
  const choices = WALLET_SHARING_KINDS.map((kind) =>
    findSharingChoice(data, { sharedLedgerId, kind, targetId: walletId }),
  );
  const [spendingStep, incomeStep] = choices.map((choice) => choice?.steps.at(-1));
  const openStep = [spendingStep, incomeStep].find((step) => step?.isShared);
  return {
    sharesSpending: spendingStep?.isShared === true,
    sharesIncome: incomeStep?.isShared === true,
    isJoint: choices.some((choice) => choice?.isJoint),
    startDate: openStep && getLocalDate(openStep.startAt, data.ledger.timeZone),
  };
}

/** True when the new transactions of the personal wallet `walletId` go to any shared ledger. */
export function isWalletShared(data: AccountData, walletId: string): boolean {
  const isSharedWith = (sharedLedgerId: string): boolean =>
    getWalletSharing(data, { sharedLedgerId, walletId }).startDate !== undefined;
  return !data.ledger.isShared && data.ledgers.some(({ id }) => isSharedWith(id));
}

/** Includes an archived wallet that was shared, so that its past can be withdrawn. Cash comes last. */
export function listShareableWallets(data: AccountData, sharedLedgerId: string): Wallet[] {
  return data.wallets
    .filter((wallet) => !isAssetWallet(wallet))
    .filter(({ id, archived }) => !archived || planWithdrawWallet(data, { sharedLedgerId, walletId: id }).length > 0)
    .sort(
      (first, second) =>
        Number(first.type === 'cash') - Number(second.type === 'cash') || first.name.localeCompare(second.name),
    );
}

/** `stopAt` ends the kinds that were shared and no longer are. `EARLIEST_SHARING_INSTANT` withdraws their past. */
export function planWalletSharing(
  data: AccountData,
  { sharedLedgerId, walletId }: WalletSharingKey,
  { sharesSpending, sharesIncome, isJoint, startDate }: WalletSharing,
  stopAt: Instant,
): RecordChange[] {
  return WALLET_SHARING_KINDS.flatMap((kind) => {
    const key = { sharedLedgerId, kind, targetId: walletId };
    const { steps = [] } = findSharingChoice(data, key) ?? {};
    const wasShared = steps.at(-1)?.isShared === true;
    const isShared = kind === 'spending' ? sharesSpending : sharesIncome;
    if (isShared && startDate !== undefined) {
      const step = { startAt: getInstant(startDate, '00:00', data.ledger.timeZone), isShared };
      const closedSteps = wasShared ? steps.slice(0, -1) : steps;
      return planSharingChoice(data, key, { steps: appendSharingStep(closedSteps, step), isJoint });
    }
    if (steps.length === 0) return [];
    return planSharingChoice(data, key, {
      steps: wasShared ? appendSharingStep(steps, { startAt: stopAt }) : steps,
      isJoint,
    });
  });
}

/** Withdraws everything that the wallet ever shared. Returns no change when that is nothing. */
export function planWithdrawWallet(data: AccountData, { sharedLedgerId, walletId }: WalletSharingKey): RecordChange[] {
  return WALLET_SHARING_KINDS.map((kind) => ({ sharedLedgerId, kind, targetId: walletId }))
    .filter((key) => findSharingChoice(data, key)?.steps.some(({ isShared }) => isShared))
    .map((key) => planSharingChoice(data, key, { steps: [] }));
}
