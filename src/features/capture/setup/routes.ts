import { CaptureSetupScreen } from './screens/CaptureSetupScreen';
import { NotificationCaptureScreen } from './screens/NotificationCaptureScreen';
import { PastTextsScreen } from './screens/PastTextsScreen';

export type CaptureSetupParamList = {
  CaptureSetup: undefined;
  NotificationCapture: undefined;
  PastTexts: undefined;
};

export const captureSetupScreens = {
  CaptureSetup: CaptureSetupScreen,
  NotificationCapture: NotificationCaptureScreen,
  PastTexts: PastTextsScreen,
};
