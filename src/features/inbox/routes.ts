export type InboxParamList = {
  ReviewInbox: undefined;
  LearnedRules: undefined;
};

export const inboxScreens = {};
