import type { Scenario } from '../automation/scenario';
import { buildOverLimitRecords, buildSubscriberRecords, LAPSED_RECORDS } from '../fixtures/proRecords';

const PRO_SCREEN = { account: 'empty', route: 'Pro' } as const;
const PLAY_MONTHLY_SCREEN = {
  ...PRO_SCREEN,
  platform: 'android',
  records: buildSubscriberRecords({ store: 'playStore', period: 'monthly' }),
} as const;
const SUBSCRIBE_LABEL = /Subscribe for|اشترك مقابل/;

function buildOutcomeScenario(
  outcome: 'pending' | 'cancelled' | 'failed' | 'unverified' | 'otherAccount',
  prepareFakes: Scenario['prepareFakes'],
): Scenario {
  return {
    ...PRO_SCREEN,
    name: outcome,
    prepareFakes,
    runSteps: async ({ pressText, waitForText, t }) => {
      await pressText(SUBSCRIBE_LABEL);
      await waitForText(t(`pro.outcomes.${outcome}.title`));
    },
  };
}

export const scenarios: Scenario[] = [
  { ...PRO_SCREEN, name: 'offer', route: ['Pro', { feature: 'unlimitedCapture' }], records: buildOverLimitRecords() },
  { ...PRO_SCREEN, name: 'feature', route: ['Pro', { feature: 'sharedLedger' }], platform: 'android' },
  { ...PRO_SCREEN, name: 'loading', prepareFakes: () => window.safi.services.billing.setAvailability('unresponsive') },
  {
    ...PRO_SCREEN,
    name: 'unavailable',
    prepareFakes: () => window.safi.services.billing.setAvailability('unavailable'),
  },
  {
    ...PRO_SCREEN,
    name: 'offline',
    runSteps: ({ page }) => page.evaluate(() => window.safi.services.connectivity.setOnline(false)),
  },
  buildOutcomeScenario('pending', () => window.safi.services.billing.setOutcome('pending')),
  buildOutcomeScenario('cancelled', () => window.safi.services.billing.setOutcome('cancelled')),
  buildOutcomeScenario('failed', () => window.safi.services.billing.setOutcome('failed')),
  buildOutcomeScenario('unverified', () => {
    const { appStore } = window.safi.getMemoryFakes().backend.serverServices.stores;
    appStore.fetchSubscription = () => Promise.reject(new Error('the store returned status 500'));
  }),
  buildOutcomeScenario('otherAccount', () => {
    const { database } = window.safi.getMemoryFakes().backend.serverServices;
    void database.setDocument('billingAccounts/otherUser', { accountToken: 'other' });
    window.safi.services.billing.addPurchase('finished', 'other');
  }),
  {
    ...PRO_SCREEN,
    name: 'signInExpired',
    runSteps: async ({ page, pressText }) => {
      await page.evaluate(() => window.safi.services.auth.signOut());
      await pressText(SUBSCRIBE_LABEL);
    },
  },
  {
    ...PRO_SCREEN,
    name: 'success',
    runSteps: async ({ pressText, waitForText, t }) => {
      await pressText(SUBSCRIBE_LABEL);
      await waitForText(t('pro.welcome.title'));
    },
  },
  { ...PRO_SCREEN, name: 'active', records: buildSubscriberRecords() },
  { ...PLAY_MONTHLY_SCREEN, name: 'switchPeriod' },
  {
    ...PLAY_MONTHLY_SCREEN,
    name: 'switchedPeriod',
    prepareFakes: () => void window.safi.services.billing.addPurchase('finished', undefined, 'monthly'),
    runSteps: async ({ pressText, waitForText, t }) => {
      await pressText(t('pro.switchPeriod.action.yearly'));
      await waitForText(t('pro.switchPeriod.done'));
    },
  },
  { ...PRO_SCREEN, name: 'gracePeriod', records: buildSubscriberRecords({ status: 'gracePeriod', period: 'monthly' }) },
  { ...PRO_SCREEN, name: 'bothStores', records: buildSubscriberRecords({ store: 'playStore', isBilledTwice: true }) },
  { ...PRO_SCREEN, name: 'lapsed', records: LAPSED_RECORDS },
];
