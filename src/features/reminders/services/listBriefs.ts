import { addDays, getInstant, getLocalDate } from '@safi/core/calendar';
import { findShortfallWarning, listDayForecasts, type DayForecast, type Shortfall } from '@safi/core/home';

import { createDeepLinkUrl } from '@/navigation/deepLinks';
import type { ScheduledNotification } from '@/services/pushService';
import { describeDueBills } from './describeDueBills';
import { describeShortfall } from './describeShortfall';
import type { ReminderContext } from './reminder';

const BRIEF_COUNT = 14;

function formatBrief(
  forecast: DayForecast,
  shortfall: Shortfall | undefined,
  asOfText: string,
  context: ReminderContext,
): { title: string; body: string } {
  const { t, formatter, data, areAmountsHidden } = context;
  const { hasTarget, amountMinor } = forecast.safeToSpend;
  const sentences = [
    ...describeShortfall(shortfall, forecast.safeToSpend.date, context),
    ...describeDueBills(forecast, data.ledger.currency, context),
  ];
  if (!hasTarget || areAmountsHidden) {
    const prompt = t(hasTarget ? 'reminders.brief.hiddenAmount' : 'reminders.brief.noTarget');
    return {
      title: formatter.formatDetails(t('reminders.brief.title'), data.ledger.name),
      body: [prompt, ...sentences].join(' '),
    };
  }
  const amount = formatter.formatMoney(amountMinor, data.ledger.currency);
  return {
    title: formatter.formatDetails(t('reminders.brief.safeToSpend', { amount }), data.ledger.name),
    body: [...sentences, asOfText].join(' '),
  };
}

/** The text of a notification is fixed when it is scheduled, so each day gets a notification of its own. */
export function listBriefs(context: ReminderContext): ScheduledNotification[] {
  const { data, now, t, formatter } = context;
  const { isBriefEnabled, briefTime } = data.profile;
  const { timeZone } = data.ledger;
  if (!isBriefEnabled) return [];

  const today = getLocalDate(now, timeZone);
  const startDate = getInstant(today, briefTime, timeZone) > now ? today : addDays(today, 1);
  const asOfText = t('reminders.brief.asOf', { date: formatter.formatDate(today, 'short') });
  const shortfall = findShortfallWarning(data, today);
  return listDayForecasts(data, startDate, BRIEF_COUNT, today).map((forecast) => ({
    ...formatBrief(forecast, shortfall, asOfText, context),
    id: `brief_${forecast.safeToSpend.date}`,
    channelId: 'brief',
    url: createDeepLinkUrl({ target: 'home' }),
    deliverAt: getInstant(forecast.safeToSpend.date, briefTime, timeZone),
  }));
}
