import { AskScreen } from './screens/AskScreen';

export type AskParamList = {
  Ask: undefined;
};

export const askScreens = { Ask: AskScreen };
