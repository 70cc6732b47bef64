import { ReviewInboxScreen } from './screens/ReviewInboxScreen';

export type InboxParamList = {
  ReviewInbox: undefined;
  CaptureEdit: { captureId: string };
  TeachFormat: { captureId: string };
  CaptureHistory: undefined;
  LearnedRules: undefined;
};

export const inboxScreens = {
  ReviewInbox: ReviewInboxScreen,
};
