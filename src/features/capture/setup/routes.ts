import type { SetupSource } from './setupSource';
import { CaptureSetupScreen } from './screens/CaptureSetupScreen';
import { MoneySetupScreen } from './screens/MoneySetupScreen';
import { NotificationCaptureScreen } from './screens/NotificationCaptureScreen';
import { PastTextShortcutScreen } from './screens/PastTextShortcutScreen';
import { PastTextsScreen } from './screens/PastTextsScreen';
import { SetupProgressScreen } from './screens/SetupProgressScreen';

export type CaptureSetupParamList = {
  CaptureSetup: undefined;
  NotificationCapture: undefined;
  PastTexts: undefined;
  PastTextShortcut: undefined;
  /** With `hasStatement`, the summary includes the `statement` of `useSetupJob`. */
  MoneySetup: { source?: SetupSource; hasStatement?: boolean } | undefined;
  SetupProgress: undefined;
};

export const captureSetupScreens = {
  CaptureSetup: CaptureSetupScreen,
  NotificationCapture: NotificationCaptureScreen,
  PastTexts: PastTextsScreen,
  PastTextShortcut: PastTextShortcutScreen,
  MoneySetup: MoneySetupScreen,
  SetupProgress: SetupProgressScreen,
};
