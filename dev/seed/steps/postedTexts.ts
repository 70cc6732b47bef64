import type { Instant } from '@safi/core/calendar';
import { listWaitingCaptures, planAcceptAll, planAcceptCapture } from '@safi/core/capture';
import { getWalletBalance } from '@safi/core/ledger';
import { formatMoney } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { planSeedCapture } from '../seedCapture';
import { getPastInstant, type SeedContext } from '../seedContext';
import { translateText } from '../seedText';
import { getSeedWallet } from '../seedWallet';
import { generatePurchases } from './purchases';

const { bank, mobile } = WALLET_IDS;

interface SampleAlert {
  walletId: string;
  receivedAt: Instant;
  balanceChangeMinor: number;
  /** The text without its closing balance. */
  text: string;
}

function formatPounds(amountMinor: number): string {
  return `EGP ${formatMoney(amountMinor, 'EGP')}`;
}

function buildPurchaseAlert(merchant: string, amountMinor: number, receivedAt: Instant): SampleAlert {
  const text = `Your card 4417 was charged ${formatPounds(amountMinor)} at ${merchant.toUpperCase()}.`;
  return { walletId: bank, receivedAt, balanceChangeMinor: -amountMinor, text };
}

function listSampleAlerts(context: SeedContext): SampleAlert[] {
  return [
    ...generatePurchases(context).captured.map(({ merchant = '', amountMinor, occurredAt }) =>
      buildPurchaseAlert(translateText(merchant, 'en'), amountMinor, occurredAt),
    ),
    // The two sides of one top-up.
    {
      walletId: bank,
      receivedAt: getPastInstant(context, 1, '10:15'),
      balanceChangeMinor: -1_000_00,
      text: 'Transfer of EGP 1,000.00 was sent from your account 4417.',
    },
    {
      walletId: mobile,
      receivedAt: getPastInstant(context, 1, '10:16'),
      balanceChangeMinor: 1_000_00,
      text: 'Your Vodafone Cash wallet was topped up with EGP 1,000.00.',
    },
    {
      walletId: bank,
      receivedAt: getPastInstant(context, 1, '13:40'),
      balanceChangeMinor: 349_00,
      text: 'A refund of EGP 349.00 from AMAZON was credited to your card 4417.',
    },
    // A double charge.
    buildPurchaseAlert('Talabat', 280_00, getPastInstant(context, 1, '20:12')),
    buildPurchaseAlert('Talabat', 280_00, getPastInstant(context, 1, '20:26')),
    buildPurchaseAlert('Uber', 140_00, getPastInstant(context, 0, '08:05')),
  ];
}

/** Each text states the balance that its wallet has once all of these texts are posted. */
export function seedReceivedTexts(context: SeedContext): RecordChange[] {
  const alerts = listSampleAlerts(context);
  return alerts.map(({ walletId, receivedAt, text }) => {
    const wallet = getSeedWallet(context.data, walletId);
    const appliedAlerts = alerts.filter((alert) => alert.walletId === walletId && alert.receivedAt <= receivedAt);
    const balanceMinor =
      (getWalletBalance(context.data, wallet, receivedAt) ?? 0) +
      sumBy(appliedAlerts, (alert) => alert.balanceChangeMinor);
    return planSeedCapture(
      wallet.senderPatterns[0] ?? '',
      `${text} Your balance is ${formatPounds(balanceMinor)}.`,
      receivedAt,
    );
  });
}

export function acceptConfidentTexts({ data, now }: SeedContext): RecordChange[] {
  return planAcceptAll(data, now);
}

/** A generated purchase can equal a nearby one by chance, and is then flagged as a possible duplicate. */
export function acceptFlaggedTexts({ data, now }: SeedContext): RecordChange[] {
  return listWaitingCaptures(data).flatMap(({ id }) => planAcceptCapture(data, id, now, { matchDecision: 'reject' }));
}
