import { buildTransaction, findWallet } from '@safi/core/ledger';
import type { AccountData, Draft, RecordChange, Transaction } from '@safi/core/records';

import { YEARLY_PURCHASES } from './data/purchases';
import { WALLET_IDS } from './data/wallets';
import type { Random } from './random';
import { roundDown } from './rounding';
import { translateText, type SeedText } from './seedText';
import { getSeedWallet } from './seedWallet';

const CASH_STEP_MINOR = 5_00;
const CARD_STEP_MINOR = 50;

/** Defaults to an expense in the wallet's currency. */
export interface TransactionTemplate extends Partial<Omit<Draft<Transaction>, 'merchant'>> {
  walletId: string;
  amountMinor: number;
  merchant?: SeedText;
}

export type SeedTransaction = TransactionTemplate & Pick<Transaction, 'id' | 'occurredAt'>;

export function planSeedTransaction(data: AccountData, transaction: SeedTransaction): RecordChange {
  const { walletId, counterpartWalletId, merchant, ...fields } = transaction;
  const wallet = getSeedWallet(data, walletId);
  const record = buildTransaction(data, {
    type: 'expense',
    direction: 'debit',
    categoryId: 'other',
    currency: wallet.currency,
    source: wallet.type === 'cash' ? 'manual' : 'sms',
    ...fields,
    merchant: merchant === undefined ? undefined : translateText(merchant, data.profile.language),
    wallet,
    counterpartWallet: findWallet(data, counterpartWalletId),
  });
  return { collection: 'transactions', record };
}

export function generatePurchase(random: Random): TransactionTemplate {
  const { minPounds, maxPounds, ...purchase } = random.pickValue(YEARLY_PURCHASES);
  const stepMinor = purchase.walletId === WALLET_IDS.cash ? CASH_STEP_MINOR : CARD_STEP_MINOR;
  const amountMinor = random.generateInteger(minPounds * 100, maxPounds * 100);
  return { ...purchase, amountMinor: roundDown(amountMinor, stepMinor) };
}
