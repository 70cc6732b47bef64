export * from './detectSubscriptions';
export * from './subscriptionSummary';
