import { CaptureSetupScreen } from './screens/CaptureSetupScreen';

export type CaptureSetupParamList = {
  CaptureSetup: undefined;
};

export const captureSetupScreens = {
  CaptureSetup: CaptureSetupScreen,
};
