import { getLocalDate, type Instant } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import {
  listCircleProgress,
  listInstallmentProgress,
  listRules,
  planSaveRule,
  planSetRuleStatus,
  toRuleInput,
} from '@safi/core/plans';
import type { AccountData, Circle, InstallmentPlan, RecordChange, RecurringRule, Wallet } from '@safi/core/records';

interface WalletSchedules {
  rules: RecurringRule[];
  installmentPlans: InstallmentPlan[];
  circles: Circle[];
}

/** Returns the rules and plans that will still move money in the wallet. */
export function getWalletSchedules(data: AccountData, walletId: string): WalletSchedules {
  return {
    rules: listRules(data).filter(
      ({ status, template }) =>
        status === 'active' && [template.walletId, template.counterpartWalletId].includes(walletId),
    ),
    installmentPlans: listInstallmentProgress(data).flatMap(({ status, plan }) =>
      status === 'active' && plan.walletId === walletId ? plan : [],
    ),
    circles: listCircleProgress(data).flatMap(({ isCompleted, circle }) =>
      !isCompleted && circle.walletId === walletId ? circle : [],
    ),
  };
}

export function listScheduleTargets(data: AccountData, source: Wallet): Wallet[] {
  return listPaymentWallets(data).filter(({ id, currency }) => id !== source.id && currency === source.currency);
}

/** Without `targetId` the rules are paused, as is a transfer whose two sides would become one wallet. */
export function planMoveSchedules(
  data: AccountData,
  { sourceId, targetId }: { sourceId: string; targetId?: string },
  now: Instant,
): RecordChange[] {
  const { rules, installmentPlans, circles } = getWalletSchedules(data, sourceId);
  const ruleChanges = rules.flatMap((rule) => {
    const { walletId, counterpartWalletId } = rule.template;
    if (targetId === undefined || [walletId, counterpartWalletId].includes(targetId))
      return planSetRuleStatus(data, rule.id, 'paused', now);
    const template = { ...rule.template, [walletId === sourceId ? 'walletId' : 'counterpartWalletId']: targetId };
    const input = toRuleInput(data, rule, getLocalDate(now, data.ledger.timeZone));
    return planSaveRule(data, rule.id, { ...input, template }, now);
  });
  if (targetId === undefined) return ruleChanges;
  return [
    ...ruleChanges,
    ...installmentPlans.map((plan): RecordChange => ({
      collection: 'installmentPlans',
      record: { ...plan, walletId: targetId },
    })),
    ...circles.map((circle): RecordChange => ({ collection: 'circles', record: { ...circle, walletId: targetId } })),
  ];
}
