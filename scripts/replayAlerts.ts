import { planIngestAlerts } from '@safi/core/capture';
import { parseAmount } from '@safi/core/language';
import { calculateTotals, getWalletBalance, planNewAccount } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import {
  countrySchema,
  createMemoryAccount,
  currencySchema,
  getPersonalLedgerId,
  walletSchema,
  type MemoryAccount,
  type RecordChange,
} from '@safi/core/records';
import { getCountry } from '@safi/core/reference';
import { z } from 'zod';

import { transformJsonLines } from './jsonLines';

const USER_ID = 'replay';
const PRO_EXPIRES_AT = Date.parse('2999-01-01');

const sequenceSchema = z.object({
  country: countrySchema,
  mainCurrency: currencySchema,
  wallets: z.array(
    walletSchema.pick({ name: true, type: true, currency: true }).extend({
      openingBalance: z.string().default('0'),
      last4: walletSchema.shape.last4.default([]),
      senderPatterns: walletSchema.shape.senderPatterns.default([]),
    }),
  ),
  alerts: z.array(
    z.object({
      text: z.string(),
      sender: z.string().default(''),
      channel: z.enum(['sms', 'notification', 'share']).default('sms'),
      receivedAt: z.iso.datetime({ offset: true }).transform(Date.parse),
    }),
  ),
});
type Sequence = z.infer<typeof sequenceSchema>;

function planWallet({ openingBalance, ...fields }: Sequence['wallets'][number], index: number): RecordChange {
  const amount = parseAmount(openingBalance, fields.currency, '.');
  if (!amount.isValid) throw new RangeError(`wallets[${index}].openingBalance is ${amount.reason}`);
  return {
    collection: 'wallets',
    record: {
      ...fields,
      id: `wallet${index}`,
      ledgerId: getPersonalLedgerId(USER_ID),
      openingBalanceMinor: amount.amountMinor,
      openingBalanceAt: 0,
      archived: false,
    },
  };
}

/** A Pro account with auto-post on, whose wallets open before every alert. */
function createAccount({ country, mainCurrency: currency, wallets }: Sequence): MemoryAccount {
  const account = createMemoryAccount(USER_ID);
  const timeZone = getCountry(country)?.timeZone ?? 'UTC';
  const profile = { userId: USER_ID, email: '', displayName: '', language: 'en', country } as const;
  account.commitChanges(planNewAccount({ ...profile, currency, timeZone, monthStartDay: 1 }, 0), 0);
  account.commitChanges(
    [
      { collection: 'users', record: { ...account.getData().profile, autoPost: true } },
      { collection: 'entitlements', record: { id: USER_ID, plan: 'pro', proExpiresAt: PRO_EXPIRES_AT } },
      ...wallets.map(planWallet),
    ],
    0,
  );
  return account;
}

transformJsonLines(sequenceSchema, (sequence) => {
  const account = createAccount(sequence);
  for (const alert of sequence.alerts) {
    account.commitChanges(planIngestAlerts(account.getData(), [alert], alert.receivedAt).changes, alert.receivedAt);
  }
  const data = account.getData();
  const totals = calculateTotals(
    data.transactions.flatMap(({ records }) => records),
    sequence.mainCurrency,
  );
  return {
    spent: formatDecimal(totals.spentMinor, sequence.mainCurrency),
    income: formatDecimal(totals.incomeMinor, sequence.mainCurrency),
    balances: Object.fromEntries(
      data.wallets.map((wallet) => [wallet.name, formatDecimal(getWalletBalance(data, wallet), wallet.currency)]),
    ),
  };
});
