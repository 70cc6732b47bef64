import { JoinLedgerScreen } from './screens/JoinLedgerScreen';
import { SharedLedgerDetailScreen } from './screens/SharedLedgerDetailScreen';
import { SharedLedgersScreen } from './screens/SharedLedgersScreen';

export type SharedLedgerParamList = {
  SharedLedgers: undefined;
  SharedLedgerDetail: { ledgerId: string };
  JoinLedger: { code?: string } | undefined;
};

export const sharedLedgerScreens = {
  SharedLedgers: SharedLedgersScreen,
  SharedLedgerDetail: SharedLedgerDetailScreen,
  JoinLedger: JoinLedgerScreen,
};
