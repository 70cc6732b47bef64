import { InstallmentDetailScreen } from './screens/InstallmentDetailScreen';
import { InstallmentFormScreen } from './screens/InstallmentFormScreen';
import { InstallmentsScreen } from './screens/InstallmentsScreen';

export type InstallmentsParamList = {
  Installments: undefined;
  InstallmentDetail: { planId: string };
  /** With no parameter, the form creates a plan that has no purchase in the ledger. */
  InstallmentForm: { planId?: string; purchaseId?: string } | undefined;
};

export const installmentsScreens = {
  Installments: InstallmentsScreen,
  InstallmentDetail: InstallmentDetailScreen,
  InstallmentForm: InstallmentFormScreen,
};
