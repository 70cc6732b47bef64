import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from '../features/account/routes';
import type { AskParamList } from '../features/ask/routes';
import type { AtmsParamList } from '../features/atms/routes';
import type { BackupParamList } from '../features/backup/routes';
import type { BudgetsParamList } from '../features/budgets/routes';
import type { CaptureSetupParamList } from '../features/captureSetup/routes';
import type { CategoriesParamList } from '../features/categories/routes';
import type { CirclesParamList } from '../features/circles/routes';
import type { DataExportParamList } from '../features/dataExport/routes';
import type { DebtsParamList } from '../features/debts/routes';
import type { GoalsParamList } from '../features/goals/routes';
import type { HomeParamList } from '../features/home/routes';
import type { InboxParamList } from '../features/inbox/routes';
import type { IncomeSplitParamList } from '../features/incomeSplit/routes';
import type { InsightsParamList } from '../features/insights/routes';
import type { InstallmentsParamList } from '../features/installments/routes';
import type { PlansParamList } from '../features/plans/routes';
import type { PricesParamList } from '../features/prices/routes';
import type { ProParamList } from '../features/pro/routes';
import type { ReceiptsParamList } from '../features/receipts/routes';
import type { RecurringParamList } from '../features/recurring/routes';
import type { SettingsParamList } from '../features/settings/routes';
import type { SharedLedgerParamList } from '../features/sharedLedger/routes';
import type { StatementImportParamList } from '../features/statementImport/routes';
import type { TransactionDetailParamList } from '../features/transactionDetail/routes';
import type { TransactionsParamList } from '../features/transactions/routes';
import type { TripsParamList } from '../features/trips/routes';
import type { WalletsParamList } from '../features/wallets/routes';
import type { WidgetsParamList } from '../features/widgets/routes';
import type { ZakatParamList } from '../features/zakat/routes';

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
