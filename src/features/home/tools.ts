import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileUp from 'lucide-react-native/icons/file-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Milestone from 'lucide-react-native/icons/milestone';
import Plane from 'lucide-react-native/icons/plane';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WalletCards from 'lucide-react-native/icons/wallet-cards';

import type { PlainTranslationKey } from '@/i18n';
import { PLAN_ICONS } from '@/shared';
import type { Tint } from '@/theme';
import type { StackRoute } from './stackRoute';

export const TOOL_GROUPS = ['track', 'plan', 'explore', 'manage'] as const;

export interface Tool {
  /** Stored in `profile.pinnedTools`, so it never changes. */
  id: string;
  icon: LucideIcon;
  tint: Tint;
  label: PlainTranslationKey;
  route: StackRoute;
  group: (typeof TOOL_GROUPS)[number];
  /** Hidden from the members of a shared ledger. */
  isOwnerOnly?: boolean;
}

/** Among tools with equal usage and `getToolPriorities`, an earlier one is pinned to Home first. */
export const TOOLS: readonly Tool[] = [
  { id: 'insights', icon: Sparkles, tint: 'blue', label: 'insights.title', route: ['Insights'], group: 'explore' },
  { id: 'ahead', icon: ChartLine, tint: 'green', label: 'ahead.tool', route: ['Ahead'], group: 'plan' },
  { id: 'recurring', icon: Repeat, tint: 'purple', label: 'recurring.title', route: ['Recurring'], group: 'plan' },
  { id: 'circles', ...PLAN_ICONS.circle, tint: 'teal', label: 'circles.title', route: ['Circles'], group: 'plan' },
  { id: 'goals', ...PLAN_ICONS.goal, tint: 'green', label: 'goals.title', route: ['Goals'], group: 'plan' },
  {
    id: 'installments',
    icon: CalendarClock,
    tint: 'orange',
    label: 'installments.title',
    route: ['Installments'],
    group: 'plan',
  },
  { id: 'import', icon: FileUp, tint: 'rose', label: 'statementImport.title', route: ['Import'], group: 'track' },
  { id: 'plans', icon: Milestone, tint: 'blue', label: 'plans.title', route: ['Plans'], group: 'plan' },
  { id: 'prices', icon: ScanBarcode, tint: 'amber', label: 'prices.tool', route: ['PriceCompare'], group: 'explore' },
  {
    id: 'review',
    icon: Inbox,
    tint: 'blue',
    label: 'home.tools.labels.review',
    route: ['ReviewInbox'],
    group: 'track',
  },
  {
    id: 'bankTexts',
    icon: MessageSquareText,
    tint: 'purple',
    label: 'home.tools.labels.bankTexts',
    route: ['CaptureSetup'],
    group: 'track',
  },
  {
    id: 'transfer',
    icon: ArrowLeftRight,
    tint: 'teal',
    label: 'home.tools.labels.transfer',
    route: ['TransactionForm', { type: 'transfer' }],
    group: 'track',
  },
  {
    id: 'income',
    icon: HandCoins,
    tint: 'green',
    label: 'home.tools.labels.income',
    route: ['TransactionForm', { type: 'income' }],
    group: 'track',
  },
  {
    id: 'bills',
    icon: CalendarDays,
    tint: 'orange',
    label: 'home.tools.labels.bills',
    route: ['Bills'],
    group: 'plan',
  },
  {
    id: 'limits',
    icon: SlidersHorizontal,
    tint: 'amber',
    label: 'home.tools.labels.limits',
    route: ['BudgetLimits'],
    group: 'plan',
  },
  {
    id: 'categories',
    icon: Shapes,
    tint: 'rose',
    label: 'home.tools.labels.categories',
    route: ['Categories'],
    group: 'manage',
  },
  { id: 'rates', icon: Coins, tint: 'amber', label: 'home.tools.labels.rates', route: ['Rates'], group: 'manage' },
  {
    id: 'newWallet',
    icon: WalletCards,
    tint: 'blue',
    label: 'home.tools.labels.newWallet',
    route: ['WalletForm'],
    group: 'manage',
    isOwnerOnly: true,
  },
  {
    id: 'widgets',
    icon: LayoutDashboard,
    tint: 'purple',
    label: 'widgets.tabs.widgets',
    route: ['Widgets'],
    group: 'manage',
  },
  {
    id: 'sharing',
    icon: BookUser,
    tint: 'purple',
    label: 'sharedLedger.tool',
    route: ['SharedLedgers'],
    group: 'manage',
  },
  { id: 'debts', ...PLAN_ICONS.debt, label: 'debts.tool', route: ['Debts'], group: 'plan' },
  { id: 'zakat', ...PLAN_ICONS.zakat, label: 'zakat.title', route: ['Zakat'], group: 'plan' },
  { id: 'incomeSplit', ...PLAN_ICONS.incomeSplit, label: 'incomeSplit.title', route: ['IncomeSplit'], group: 'plan' },
  { id: 'atms', icon: MapPin, tint: 'teal', label: 'atms.tool', route: ['NearbyAtms'], group: 'explore' },
  { id: 'trips', icon: Plane, tint: 'teal', label: 'trips.title', route: ['Trips'], group: 'plan' },
  {
    id: 'warranties',
    icon: ShieldCheck,
    tint: 'green',
    label: 'receipts.warranty.listTitle',
    route: ['Warranties'],
    group: 'track',
  },
  { id: 'export', icon: FileOutput, tint: 'rose', label: 'dataExport.title', route: ['Export'], group: 'manage' },
  { id: 'backup', icon: FileArchive, tint: 'blue', label: 'backup.title', route: ['Backup'], group: 'manage' },
  { id: 'ask', icon: MessagesSquare, tint: 'purple', label: 'ask.title', route: ['Ask'], group: 'explore' },
  { id: 'coach', icon: Compass, tint: 'green', label: 'insights.coach.title', route: ['Coach'], group: 'explore' },
];
