import type { Instant } from '@safi/core/calendar';
import { planIngestAlerts, type Alert } from '@safi/core/capture';
import { parseAmount } from '@safi/core/language';
import { calculateTotals, createMemoryAccount, planNewAccount, type MemoryAccount } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import { countrySchema, currencySchema, type AccountData } from '@safi/core/records';
import { getCountry } from '@safi/core/reference';
import { z } from 'zod';

export const USER_ID = 'replay';
const PRO_EXPIRES_AT = Date.parse('2999-01-01');

export const isoInstantSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

export const replaySchema = z.object({
  country: countrySchema,
  mainCurrency: currencySchema,
  displayName: z.string().default(''),
  alerts: z.array(
    z.object({
      text: z.string(),
      sender: z.string().default(''),
      channel: z.enum(['sms', 'notification', 'share']).default('sms'),
      receivedAt: isoInstantSchema,
    }),
  ),
});

export function parseDecimal(decimal: string, currency: string, fieldName: string): number {
  const amount = parseAmount(decimal, currency, '.');
  if (!amount.isValid) throw new RangeError(`${fieldName} is ${amount.reason}`);
  return amount.amountMinor;
}

export function createProAccount(replay: z.infer<typeof replaySchema>, createdAt: Instant): MemoryAccount {
  const { country, displayName, mainCurrency: currency } = replay;
  const account = createMemoryAccount(USER_ID);
  const timeZone = getCountry(country)?.timeZone ?? 'UTC';
  const profile = { userId: USER_ID, email: '', displayName, language: 'en', country } as const;
  account.commitChanges(
    [
      ...planNewAccount({ ...profile, currency, timeZone, monthStartDay: 1 }, createdAt),
      { collection: 'entitlements', record: { id: USER_ID, plan: 'pro', proExpiresAt: PRO_EXPIRES_AT } },
    ],
    createdAt,
  );
  return account;
}

export function receiveAlerts(account: MemoryAccount, alerts: readonly Alert[]): void {
  for (const alert of alerts) {
    account.commitChanges(planIngestAlerts(account.getData(), [alert], alert.receivedAt).changes, alert.receivedAt);
  }
}

export function formatTotals({ transactions, ledger: { currency } }: AccountData): { spent: string; income: string } {
  const totals = calculateTotals(
    transactions.flatMap(({ records }) => records),
    currency,
  );
  return { spent: formatDecimal(totals.spentMinor, currency), income: formatDecimal(totals.incomeMinor, currency) };
}
