import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

export type AccountParamList = {
  SyncStatus: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = {
  SyncStatus: SyncStatusScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};
