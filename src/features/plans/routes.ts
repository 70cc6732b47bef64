import { DueNoticeScreen } from './dueNotices/DueNoticeScreen';
import { PlansScreen } from './screens/PlansScreen';

export type PlansParamList = {
  Plans: undefined;
  DueNotice: { noticeId: string };
};

export const plansScreens = { Plans: PlansScreen, DueNotice: DueNoticeScreen };
