import type { ComponentType } from 'react';

import { accountScreens } from '../features/account/routes';
import { budgetsScreens } from '../features/budgets/routes';
import { captureSetupScreens } from '../features/captureSetup/routes';
import { categoriesScreens } from '../features/categories/routes';
import { homeScreens } from '../features/home/routes';
import { inboxScreens } from '../features/inbox/routes';
import { proScreens } from '../features/pro/routes';
import { settingsScreens } from '../features/settings/routes';
import { transactionsScreens } from '../features/transactions/routes';
import { walletsScreens } from '../features/wallets/routes';
import type { RootStackParamList, ScreenProps } from './routes';
import { TabNavigator } from './TabNavigator';

export const SCREENS: { [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>> } = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...budgetsScreens,
  ...captureSetupScreens,
  ...categoriesScreens,
  ...homeScreens,
  ...inboxScreens,
  ...proScreens,
  ...settingsScreens,
  ...transactionsScreens,
  ...walletsScreens,
};
