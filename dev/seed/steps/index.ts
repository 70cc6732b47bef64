import type { SeedStep } from '../seedContext';
import { seedAssets } from './assets';
import { seedBudgets } from './budgets';
import { seedCardBill } from './cardBill';
import { seedEntitlement } from './entitlement';
import { seedMonthlyTransactions } from './monthlyTransactions';
import { seedOneOffTransactions } from './oneOffTransactions';
import { seedOwnTransfers } from './ownTransfers';
import { seedPendingTexts } from './pendingTexts';
import { seedPlanPayments, seedPlans } from './plans';
import { acceptConfidentTexts, acceptFlaggedTexts, seedReceivedTexts } from './postedTexts';
import { seedPriceRise } from './priceRise';
import { seedPurchases } from './purchases';
import { seedInstallmentPayments, seedInstallmentPlan, seedRecurringRules } from './recurring';
import { seedStreak } from './streak';
import { seedTrips } from './trips';
import { seedWallets } from './wallets';
import { seedWarranties } from './warranties';

/** Each step is committed before the next one runs. */
export const SEED_STEPS: readonly SeedStep[] = [
  seedEntitlement,
  seedWallets,
  seedAssets,
  seedMonthlyTransactions,
  seedRecurringRules,
  seedInstallmentPlan,
  seedInstallmentPayments,
  seedPlans,
  seedPlanPayments,
  seedPriceRise,
  seedPurchases,
  seedOneOffTransactions,
  seedWarranties,
  seedTrips,

  // The steps below read balances and totals, so a step that adds transactions belongs above.
  seedOwnTransfers,
  seedReceivedTexts,
  acceptConfidentTexts,
  acceptFlaggedTexts,
  seedCardBill,
  seedPendingTexts,
  seedBudgets,
  seedStreak,
];
