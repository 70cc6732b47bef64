import { AheadScreen } from './ahead/AheadScreen';
import { AllToolsScreen } from './screens/AllToolsScreen';
import { BillsScreen } from './screens/BillsScreen';
import { PinnedToolsScreen } from './screens/PinnedToolsScreen';

export type HomeParamList = {
  Ahead: undefined;
  AllTools: undefined;
  Bills: undefined;
  PinnedTools: undefined;
};

export const homeScreens = {
  Ahead: AheadScreen,
  AllTools: AllToolsScreen,
  Bills: BillsScreen,
  PinnedTools: PinnedToolsScreen,
};
