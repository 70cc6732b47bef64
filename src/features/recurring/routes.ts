export type RecurringParamList = {
  Recurring: { tab?: 'rules' | 'subscriptions' } | undefined;
  RuleDetail: { ruleId: string };
  /** `transactionId` fills a new rule from that transaction. */
  RuleForm: { ruleId?: string; transactionId?: string } | undefined;
  SubscriptionDetail: { subscriptionId: string };
};

export const recurringScreens = {};
