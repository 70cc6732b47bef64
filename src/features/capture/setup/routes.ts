import type { SetupSource } from './hooks/useSetupProposal';
import { CaptureSetupScreen } from './screens/CaptureSetupScreen';
import { MoneySetupScreen } from './screens/MoneySetupScreen';
import { NotificationCaptureScreen } from './screens/NotificationCaptureScreen';
import { PastTextsScreen } from './screens/PastTextsScreen';
import { SetupProgressScreen } from './screens/SetupProgressScreen';

export type CaptureSetupParamList = {
  CaptureSetup: undefined;
  NotificationCapture: undefined;
  PastTexts: undefined;
  MoneySetup: { source: SetupSource } | undefined;
  SetupProgress: undefined;
};

export const captureSetupScreens = {
  CaptureSetup: CaptureSetupScreen,
  NotificationCapture: NotificationCaptureScreen,
  PastTexts: PastTextsScreen,
  MoneySetup: MoneySetupScreen,
  SetupProgress: SetupProgressScreen,
};
