const FRIDAY_WEEKEND_COUNTRIES = 'BD BH DZ EG IL IQ JO KW LY MV OM PS QA SA SD SY YE'.split(' ');
const OTHER_WEEKENDS: Record<string, [number, ...number[]]> = { AF: [4, 5], IR: [5], NP: [6], SO: [4, 5] };

/** Returns the days of the weekend in order, as 0 for Sunday to 6 for Saturday. */
export function getWeekendDays(country: string): [number, ...number[]] {
  return OTHER_WEEKENDS[country] ?? (FRIDAY_WEEKEND_COUNTRIES.includes(country) ? [5, 6] : [6, 0]);
}
