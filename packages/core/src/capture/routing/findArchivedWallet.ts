import type { AccountData, Capture, Draft, Wallet } from '@safi/core/records';

import { isParsedCapture } from '../captureFields';
import { routeWallet } from './routeWallet';

/** Returns the archived wallet that `capture` would go to if it were restored. */
export function findArchivedWallet(data: AccountData, capture: Draft<Capture>): Wallet | undefined {
  if (!isParsedCapture(capture) || !data.wallets.some(({ archived }) => archived)) return undefined;
  const wallets = data.wallets.map((wallet) => ({ ...wallet, archived: false }));
  const walletId = routeWallet({ ...data, wallets }, capture).wallet?.id;
  return data.wallets.find(({ id, archived }) => id === walletId && archived);
}
