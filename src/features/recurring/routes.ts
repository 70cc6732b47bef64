export type RecurringParamList = {
  Recurring: undefined;
};

export const recurringScreens = {};
