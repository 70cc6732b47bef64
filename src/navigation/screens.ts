import type { ComponentType } from 'react';

import { accountScreens } from '../features/account/routes';
import { askScreens } from '../features/ask/routes';
import { atmsScreens } from '../features/atms/routes';
import { backupScreens } from '../features/backup/routes';
import { budgetsScreens } from '../features/budgets/routes';
import { captureSetupScreens } from '../features/captureSetup/routes';
import { categoriesScreens } from '../features/categories/routes';
import { circlesScreens } from '../features/circles/routes';
import { dataExportScreens } from '../features/dataExport/routes';
import { debtsScreens } from '../features/debts/routes';
import { goalsScreens } from '../features/goals/routes';
import { homeScreens } from '../features/home/routes';
import { inboxScreens } from '../features/inbox/routes';
import { incomeSplitScreens } from '../features/incomeSplit/routes';
import { insightsScreens } from '../features/insights/routes';
import { installmentsScreens } from '../features/installments/routes';
import { plansScreens } from '../features/plans/routes';
import { pricesScreens } from '../features/prices/routes';
import { proScreens } from '../features/pro/routes';
import { receiptsScreens } from '../features/receipts/routes';
import { recurringScreens } from '../features/recurring/routes';
import { settingsScreens } from '../features/settings/routes';
import { sharedLedgerScreens } from '../features/sharedLedger/routes';
import { statementImportScreens } from '../features/statementImport/routes';
import { transactionDetailScreens } from '../features/transactionDetail/routes';
import { transactionsScreens } from '../features/transactions/routes';
import { tripsScreens } from '../features/trips/routes';
import { walletsScreens } from '../features/wallets/routes';
import { widgetsScreens } from '../features/widgets/routes';
import { zakatScreens } from '../features/zakat/routes';
import type { RootStackParamList, ScreenProps } from './routes';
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
