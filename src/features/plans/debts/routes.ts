import { DebtDetailScreen } from './screens/DebtDetailScreen';
import { DebtFormScreen } from './screens/DebtFormScreen';
import { DebtsScreen } from './screens/DebtsScreen';

export type DebtsParamList = {
  Debts: undefined;
  DebtDetail: { debtId: string };
  /** With `transactionId`, that transaction becomes the loan of a new debt. */
  DebtForm: { debtId?: string; transactionId?: string } | undefined;
};

export const debtsScreens = { Debts: DebtsScreen, DebtDetail: DebtDetailScreen, DebtForm: DebtFormScreen };
