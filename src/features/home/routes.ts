import { AllToolsScreen } from './screens/AllToolsScreen';
import { BillsScreen } from './screens/BillsScreen';
import { PinnedToolsScreen } from './screens/PinnedToolsScreen';

export type HomeParamList = {
  AllTools: undefined;
  Bills: undefined;
  PinnedTools: undefined;
};

export const homeScreens = { AllTools: AllToolsScreen, Bills: BillsScreen, PinnedTools: PinnedToolsScreen };
