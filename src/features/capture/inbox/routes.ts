import { CaptureEditScreen } from './screens/CaptureEditScreen';
import { CaptureHistoryScreen } from './screens/CaptureHistoryScreen';
import { LearnedRulesScreen } from './screens/LearnedRulesScreen';
import { ReviewInboxScreen } from './screens/ReviewInboxScreen';
import { SendersScreen } from './screens/SendersScreen';
import { TeachFormatScreen } from './screens/TeachFormatScreen';

export type InboxParamList = {
  ReviewInbox: undefined;
  CaptureEdit: { captureId: string };
  TeachFormat: { captureId: string };
  CaptureHistory: undefined;
  LearnedRules: undefined;
  Senders: undefined;
};

export const inboxScreens = {
  ReviewInbox: ReviewInboxScreen,
  CaptureEdit: CaptureEditScreen,
  TeachFormat: TeachFormatScreen,
  CaptureHistory: CaptureHistoryScreen,
  LearnedRules: LearnedRulesScreen,
  Senders: SendersScreen,
};
