import type { z } from 'zod';

import { budgetSchema } from './schemas/budget';
import { captureSchema } from './schemas/capture';
import { categorySchema } from './schemas/category';
import { entitlementSchema } from './schemas/entitlement';
import { incomeSplitSchema } from './schemas/incomeSplit';
import { installmentPlanSchema } from './schemas/installmentPlan';
import { intakeStatusSchema } from './schemas/intakeStatus';
import { matchAnswerSchema, merchantRuleSchema, normalMerchantSchema, senderFormatSchema } from './schemas/learning';
import { ledgerSchema } from './schemas/ledger';
import { observationSchema } from './schemas/observation';
import { circleSchema, debtSchema, goalSchema, planEntrySchema } from './schemas/plans';
import { activeDaySchema, profileSchema } from './schemas/profile';
import { recurringRuleSchema, subscriptionDismissalSchema } from './schemas/recurring';
import { senderDecisionSchema } from './schemas/senderDecision';
import { exclusionSchema, sharingChoiceSchema } from './schemas/sharing';
import { transactionSchema } from './schemas/transaction';
import { tripSchema } from './schemas/trip';
import { rateSchema, walletSchema } from './schemas/wallet';
import { zakatWorksheetSchema } from './schemas/zakatWorksheet';

export interface CollectionDefinition {
  schema: z.ZodObject;
  /**
   * - `root`: `{collection}/{id}`, with access rules of its own.
   * - `server`: `{collection}/{userId}`; only the server writes.
   * - `user`: `users/{userId}/{collection}/{id}`.
   * - `ledger`: `ledgers/{ledgerId}/{collection}/{id}`.
   */
  scope: 'root' | 'server' | 'user' | 'ledger';
  /** Creating a record needs the Pro entitlement. */
  requiresPro?: boolean;
}

/** Every synced collection. Storage, sync and the Firestore rules are all driven by this table. */
export const COLLECTIONS = {
  users: { schema: profileSchema, scope: 'root' },
  ledgers: { schema: ledgerSchema, scope: 'root' },

  entitlements: { schema: entitlementSchema, scope: 'server' },
  intakeStatuses: { schema: intakeStatusSchema, scope: 'server' },

  captures: { schema: captureSchema, scope: 'user' },
  merchantRules: { schema: merchantRuleSchema, scope: 'user' },
  matchAnswers: { schema: matchAnswerSchema, scope: 'user' },
  senderFormats: { schema: senderFormatSchema, scope: 'user' },
  senderDecisions: { schema: senderDecisionSchema, scope: 'user' },
  normalMerchants: { schema: normalMerchantSchema, scope: 'user' },
  sharingChoices: { schema: sharingChoiceSchema, scope: 'user' },
  activeDays: { schema: activeDaySchema, scope: 'user' },

  wallets: { schema: walletSchema, scope: 'ledger' },
  observations: { schema: observationSchema, scope: 'ledger' },
  transactions: { schema: transactionSchema, scope: 'ledger' },
  exclusions: { schema: exclusionSchema, scope: 'ledger' },
  categories: { schema: categorySchema, scope: 'ledger' },
  budgets: { schema: budgetSchema, scope: 'ledger' },
  rates: { schema: rateSchema, scope: 'ledger' },
  recurringRules: { schema: recurringRuleSchema, scope: 'ledger' },
  subscriptionDismissals: { schema: subscriptionDismissalSchema, scope: 'ledger' },
  installmentPlans: { schema: installmentPlanSchema, scope: 'ledger' },
  trips: { schema: tripSchema, scope: 'ledger', requiresPro: true },
  goals: { schema: goalSchema, scope: 'ledger' },
  debts: { schema: debtSchema, scope: 'ledger' },
  planEntries: { schema: planEntrySchema, scope: 'ledger' },
  circles: { schema: circleSchema, scope: 'ledger' },
  zakatWorksheets: { schema: zakatWorksheetSchema, scope: 'ledger' },
  incomeSplits: { schema: incomeSplitSchema, scope: 'ledger', requiresPro: true },
} as const satisfies Record<string, CollectionDefinition>;

export type CollectionName = keyof typeof COLLECTIONS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTIONS)[Name]['schema']>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** True for a collection in which every member of a ledger creates records. Only its owner writes the others. */
export function isMemberCollection(collection: CollectionName): boolean {
  return collection === 'transactions' || collection === 'observations' || collection === 'budgets';
}

/** A record with the name of its collection. */
export type StoredRecord = { [Name in CollectionName]: { collection: Name; record: RecordOf<Name> } }[CollectionName];
