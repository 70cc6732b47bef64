import type { Instant } from '@safi/core/calendar';
import { mergeIdentifiers, type AccountProposal } from '@safi/core/capture';
import { findWallet, planObservation, setCreditLimit } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Draft, RecordChange, Wallet } from '@safi/core/records';

import type { AccountChoice, SetupChoices } from './setup';

type AccountChoices = SetupChoices['accounts'];

export interface ChosenAccount {
  account: AccountProposal;
  choice: AccountChoice;
}

export function getDefaultAccountChoices(data: AccountData, accounts: readonly AccountProposal[]): AccountChoices {
  return Object.fromEntries(
    accounts.map(({ wallet, existingWalletId, isCardKindUnknown }) => {
      const { id: targetWalletId, name, type } = findWallet(data, existingWalletId) ?? wallet;
      return [wallet.id, { isIncluded: true, targetWalletId, name, type, isCardKindUnknown }];
    }),
  );
}

/** An account that joins another proposed one follows that one's target, and stands alone if that one is left out. */
export function listChosenAccounts(accounts: readonly AccountProposal[], choices: AccountChoices): ChosenAccount[] {
  return accounts.flatMap((account) => {
    const choice = choices[account.wallet.id];
    if (!choice) return [];
    const target = choices[choice.targetWalletId] ?? choice;
    return {
      account,
      choice: { ...choice, targetWalletId: target.isIncluded ? target.targetWalletId : account.wallet.id },
    };
  });
}

function planWallet(data: AccountData, wallet: Draft<Wallet>, choice: AccountChoice, now: Instant): RecordChange[] {
  const { name, type, balanceMinor, creditLimitMinor } = choice;
  let record = { ...wallet, name };
  if (type !== wallet.type) record = { ...record, type, cardKind: type === 'card' ? 'credit' : 'prepaid' };
  if (creditLimitMinor !== undefined) record = setCreditLimit(record, creditLimitMinor, now);
  const changes: RecordChange[] = [{ collection: 'wallets', record }];
  if (balanceMinor !== undefined)
    changes.push(
      planObservation(data, { walletId: wallet.id, kind: 'user', amountMinor: balanceMinor, observedAt: now }),
    );
  return changes;
}

/** True unless the user joined the account to a wallet other than the one proposed for it. */
export function isOwnLine({ account, choice }: ChosenAccount): boolean {
  return [account.wallet.id, account.existingWalletId].includes(choice.targetWalletId);
}

export function planAccounts(
  data: AccountData,
  accounts: readonly AccountProposal[],
  choices: AccountChoices,
  now: Instant,
): RecordChange[] {
  const included = listChosenAccounts(accounts, choices).filter(({ choice }) => choice.isIncluded);
  return [...groupBy(included, ({ choice }) => choice.targetWalletId)].flatMap(([walletId, group]): RecordChange[] => {
    const main = group.find(isOwnLine);
    const target = findWallet(data, walletId) ?? main?.account.wallet;
    if (!target) return [];
    const wallet = group.map(({ account }) => account.wallet).reduce(mergeIdentifiers, target);
    return main ? planWallet(data, wallet, main.choice, now) : [{ collection: 'wallets', record: wallet }];
  });
}

/** Returns the wallet id of each text that only its balance ties to an account. */
export function assignChainedTexts(accounts: readonly ChosenAccount[]): Map<string, string> {
  return new Map(
    accounts.flatMap(({ account, choice }) =>
      account.chainedCaptureIds.map((captureId) => [captureId, choice.targetWalletId]),
    ),
  );
}
