import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList, ProParamList } from '@/features/account';
import type { BackupParamList, DataExportParamList } from '@/features/backup';
import type { BudgetsParamList, IncomeSplitParamList } from '@/features/budgets';
import type { CaptureSetupParamList, InboxParamList, StatementImportParamList } from '@/features/capture';
import type { HomeParamList } from '@/features/home';
import type { AskParamList, InsightsParamList } from '@/features/insights';
import type { AtmsParamList, PricesParamList } from '@/features/places';
import type {
  CirclesParamList,
  DebtsParamList,
  GoalsParamList,
  InstallmentsParamList,
  PlansParamList,
  RecurringParamList,
  ZakatParamList,
} from '@/features/plans';
import type { ReceiptsParamList } from '@/features/receipts';
import type { SettingsParamList } from '@/features/settings';
import type { SharedLedgerParamList } from '@/features/sharedLedger';
import type { TransactionDetailParamList } from '@/features/transactionDetail';
import type { CategoriesParamList, TransactionsParamList } from '@/features/transactions';
import type { TripsParamList } from '@/features/trips';
import type { WalletsParamList } from '@/features/wallets';
import type { WidgetsParamList } from '@/features/widgets';

export type TabParamList = { Home: undefined; Activity: undefined; Budgets: undefined; Wallets: undefined };

/** Each feature declares its own routes and screens in its `routes.ts`. */
export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  BudgetsParamList &
  CaptureSetupParamList &
  CategoriesParamList &
  HomeParamList &
  InboxParamList &
  ProParamList &
  SettingsParamList &
  TransactionsParamList &
  WalletsParamList &
  WidgetsParamList &
  SharedLedgerParamList &
  StatementImportParamList &
  DataExportParamList &
  BackupParamList &
  ReceiptsParamList &
  TripsParamList &
  RecurringParamList &
  InstallmentsParamList &
  PlansParamList &
  GoalsParamList &
  DebtsParamList &
  CirclesParamList &
  ZakatParamList &
  IncomeSplitParamList &
  InsightsParamList &
  AskParamList &
  AtmsParamList &
  PricesParamList &
  TransactionDetailParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

/** The screens that come before the navigator. */
export type StandaloneScreenName = 'SignIn' | 'Restore' | 'Onboarding' | 'StorageError';
