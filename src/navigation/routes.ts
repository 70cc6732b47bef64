import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from '../features/account/routes';
import type { BudgetsParamList } from '../features/budgets/routes';
import type { CaptureSetupParamList } from '../features/captureSetup/routes';
import type { CategoriesParamList } from '../features/categories/routes';
import type { HomeParamList } from '../features/home/routes';
import type { InboxParamList } from '../features/inbox/routes';
import type { ProParamList } from '../features/pro/routes';
import type { SettingsParamList } from '../features/settings/routes';
import type { TransactionsParamList } from '../features/transactions/routes';
import type { WalletsParamList } from '../features/wallets/routes';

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
  WalletsParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

/** The screens that come before the navigator. */
export type StandaloneScreenName = 'SignIn' | 'Restore' | 'Onboarding' | 'StorageError';
