export type InsightsParamList = {
  Insights: undefined;
};

export const insightsScreens = {};
