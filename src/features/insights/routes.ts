import type { ReportPeriod } from '@safi/core/insights';

import { CoachScreen } from './screens/CoachScreen';
import { InsightsScreen } from './screens/InsightsScreen';
import { MerchantsScreen } from './screens/MerchantsScreen';

export type InsightsParamList = {
  Insights: undefined;
  Merchants: { period: ReportPeriod };
  Coach: undefined;
};

export const insightsScreens = { Insights: InsightsScreen, Merchants: MerchantsScreen, Coach: CoachScreen };
