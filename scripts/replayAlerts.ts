import { getWalletBalance } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import { getPersonalLedgerId, walletSchema, type RecordChange } from '@safi/core/records';
import { z } from 'zod';

import { transformJsonLines } from './jsonLines';
import { createProAccount, formatTotals, parseDecimal, receiveAlerts, replaySchema, USER_ID } from './replayAccount';

const sequenceSchema = replaySchema.extend({
  wallets: z.array(
    walletSchema.pick({ name: true, type: true, currency: true }).extend({
      openingBalance: z.string().default('0'),
      last4: walletSchema.shape.last4.default([]),
      senderPatterns: walletSchema.shape.senderPatterns.default([]),
    }),
  ),
});
type Sequence = z.infer<typeof sequenceSchema>;

/** The wallet opens before every alert. */
function planWallet({ openingBalance, ...fields }: Sequence['wallets'][number], index: number): RecordChange {
  const openingBalanceMinor = parseDecimal(openingBalance, fields.currency, `wallets[${index}].openingBalance`);
  return {
    collection: 'wallets',
    record: {
      ...fields,
      id: `wallet${index}`,
      ledgerId: getPersonalLedgerId(USER_ID),
      openingBalanceMinor,
      cardKind: fields.type === 'card' && openingBalanceMinor <= 0 ? 'credit' : undefined,
      openingBalanceAt: 0,
      archived: false,
    },
  };
}

transformJsonLines(sequenceSchema, (sequence) => {
  const account = createProAccount(sequence, 0);
  account.commitChanges(
    [
      { collection: 'users', record: { ...account.getData().profile, autoPost: true } },
      ...sequence.wallets.map(planWallet),
    ],
    0,
  );
  receiveAlerts(account, sequence.alerts);
  const data = account.getData();
  return {
    ...formatTotals(data),
    balances: Object.fromEntries(
      data.wallets.map((wallet) => [wallet.name, formatDecimal(getWalletBalance(data, wallet) ?? 0, wallet.currency)]),
    ),
  };
});
