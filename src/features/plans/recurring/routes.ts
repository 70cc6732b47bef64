import { RecurringScreen } from './screens/RecurringScreen';
import { RuleDetailScreen } from './screens/RuleDetailScreen';
import { RuleFormScreen } from './screens/RuleFormScreen';
import { SubscriptionDetailScreen } from './screens/SubscriptionDetailScreen';

export type RecurringParamList = {
  Recurring: { tab?: 'rules' | 'subscriptions' } | undefined;
  RuleDetail: { ruleId: string };
  /** `transactionId` fills a new rule from that transaction. */
  RuleForm: { ruleId?: string; transactionId?: string } | undefined;
  SubscriptionDetail: { subscriptionId: string };
};

export const recurringScreens = {
  Recurring: RecurringScreen,
  RuleDetail: RuleDetailScreen,
  RuleForm: RuleFormScreen,
  SubscriptionDetail: SubscriptionDetailScreen,
};
