import { DAY_MS } from '@safi/core/calendar';
import { listWaitingCaptures, planIngestAlerts, type Alert } from '@safi/core/capture';
import { calculateTotals, getWalletBalance } from '@safi/core/ledger';
import { splitIntoChunks } from '@safi/core/primitives';
import {
  buildTestWallet,
  createTestAccount,
  getPropertyParameters,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';
import fc from 'fast-check';

import { createRandom } from '../seed/random';
import { BANK_PROFILES, type BankProfile } from './bankProfiles';
import { OPENING_BALANCE_MINOR, simulateHistory } from './simulateHistory';

const DAY_COUNT = 20;
const START_AT = (Math.floor(TEST_NOW / DAY_MS) - DAY_COUNT - 4) * DAY_MS;
const PARAMETERS = { ...getPropertyParameters(3), endOnFailure: true };

function shuffleAlerts(alerts: Alert[], seed: number) {
  const random = createRandom(`order ${seed}`);
  return alerts
    .map((alert) => ({ alert, rank: random.generateInteger(0, 1_000_000) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ alert }) => alert);
}

function replayBatches({ accounts, country, currency, timeZone, displayName }: BankProfile, batches: Alert[][]) {
  const wallets = accounts.map(({ id, type, last4, sources, creditLimitMinor }) =>
    buildTestWallet({
      id,
      name: id,
      type,
      currency,
      last4,
      senderPatterns: sources.map(({ sender }) => sender),
      openingBalanceMinor: type === 'card' ? -OPENING_BALANCE_MINOR : OPENING_BALANCE_MINOR,
      openingBalanceAt: START_AT,
      creditLimits: creditLimitMinor ? [{ amountMinor: creditLimitMinor, startAt: START_AT }] : undefined,
    }),
  );
  const account = createTestAccount(
    { wallets, entitlements: [TEST_PRO_ENTITLEMENT] },
    { country, currency, timeZone, displayName },
  );
  account.commitChanges([{ collection: 'users', record: { ...account.getData().profile, autoPost: true } }], TEST_NOW);
  for (const alerts of batches)
    account.commitChanges(planIngestAlerts(account.getData(), alerts, TEST_NOW).changes, TEST_NOW);

  const data = account.getData();
  const { spentMinor, incomeMinor } = calculateTotals(
    data.transactions.flatMap(({ records }) => records),
    currency,
  );
  const bankWallets = data.wallets.filter(({ type }) => type !== 'cash');
  return {
    spentMinor,
    incomeMinor,
    balanceByAccountId: Object.fromEntries(bankWallets.map((wallet) => [wallet.id, getWalletBalance(data, wallet)])),
    waitingTexts: listWaitingCaptures(data).map(({ rawText }) => rawText),
  };
}

describe.each(BANK_PROFILES)('$name', (profile) => {
  test.each([
    ['in order of arrival', (alerts: Alert[]) => alerts],
    ['in reverse', (alerts: Alert[]) => [...alerts].reverse()],
    ['shuffled', shuffleAlerts],
  ])('a history filed %s, in batches of any size, gives the true totals', (_name, orderAlerts) => {
    const property = fc.property(fc.noBias(fc.nat()), fc.constantFrom(1, 2, 7, 40, 1000), (seed, batchSize) => {
      const { alerts, ...expected } = simulateHistory(profile, seed, START_AT, DAY_COUNT);

      const actual = replayBatches(profile, splitIntoChunks(orderAlerts(alerts, seed), batchSize));

      expect(actual).toEqual({ ...expected, waitingTexts: [] });
    });

    fc.assert(property, PARAMETERS);
  });
});
