import { IncomeSplitFormScreen } from './screens/IncomeSplitFormScreen';
import { IncomeSplitScreen } from './screens/IncomeSplitScreen';

export type IncomeSplitParamList = {
  IncomeSplit: undefined;
  IncomeSplitForm: undefined;
};

export const incomeSplitScreens = { IncomeSplit: IncomeSplitScreen, IncomeSplitForm: IncomeSplitFormScreen };
