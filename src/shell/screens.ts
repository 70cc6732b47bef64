import type { ComponentType } from 'react';

import { accountScreens, proScreens } from '@/features/account';
import { backupScreens, dataExportScreens } from '@/features/backup';
import { budgetsScreens, incomeSplitScreens } from '@/features/budgets';
import { captureSetupScreens, inboxScreens, statementImportScreens } from '@/features/capture';
import { homeScreens } from '@/features/home';
import { askScreens, insightsScreens } from '@/features/insights';
import { atmsScreens, pricesScreens } from '@/features/places';
import {
  circlesScreens,
  debtsScreens,
  goalsScreens,
  installmentsScreens,
  plansScreens,
  recurringScreens,
  zakatScreens,
} from '@/features/plans';
import { receiptsScreens } from '@/features/receipts';
import { settingsScreens } from '@/features/settings';
import { sharedLedgerScreens } from '@/features/sharedLedger';
import { transactionDetailScreens } from '@/features/transactionDetail';
import { categoriesScreens, transactionsScreens } from '@/features/transactions';
import { tripsScreens } from '@/features/trips';
import { walletsScreens } from '@/features/wallets';
import { widgetsScreens } from '@/features/widgets';
import type { RootStackParamList, ScreenProps } from '@/navigation/routes';
import { TabNavigator } from './TabNavigator';

export const SCREENS: { [Name in keyof RootStackParamList]: ComponentType<ScreenProps<Name>> } = {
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
  ...widgetsScreens,
  ...sharedLedgerScreens,
  ...statementImportScreens,
  ...dataExportScreens,
  ...backupScreens,
  ...receiptsScreens,
  ...tripsScreens,
  ...recurringScreens,
  ...installmentsScreens,
  ...plansScreens,
  ...goalsScreens,
  ...debtsScreens,
  ...circlesScreens,
  ...zakatScreens,
  ...incomeSplitScreens,
  ...insightsScreens,
  ...askScreens,
  ...atmsScreens,
  ...pricesScreens,
  ...transactionDetailScreens,
};
