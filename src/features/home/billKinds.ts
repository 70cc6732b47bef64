import type { Bill } from '@safi/core/plans';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';

import type { StackRoute } from './stackRoute';
import type { Tool } from './tools';

/** A kind with no `icon` shows the icon of the bill's category. */
interface BillKindDisplay extends Partial<Pick<Tool, 'icon' | 'tint'>> {
  /** Returns the screen that a tap on the bill opens. */
  getRoute: (bill: Pick<Bill, 'sourceId'>) => StackRoute;
}

export const BILL_KIND_DISPLAYS: Record<Bill['kind'], BillKindDisplay> = {
  rule: { getRoute: ({ sourceId }) => ['RuleDetail', { ruleId: sourceId }] },
  installment: {
    icon: CalendarClock,
    tint: 'orange',
    getRoute: ({ sourceId }) => ['InstallmentDetail', { planId: sourceId }],
  },
  circle: { icon: Users, tint: 'purple', getRoute: ({ sourceId }) => ['CircleDetail', { circleId: sourceId }] },
  card: { icon: CreditCard, tint: 'purple', getRoute: ({ sourceId }) => ['WalletDetail', { walletId: sourceId }] },
  dueNotice: { icon: CalendarClock, tint: 'orange', getRoute: ({ sourceId }) => ['DueNotice', { noticeId: sourceId }] },
};
