import { DAY_MS, type Instant } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type Capture, type MonthPartition } from '@safi/core/records';
import { findInstitution, getSenderKey } from '@safi/core/reference';

/** One bank's texts, one app's notifications or one card's taps. */
export interface SourcePace {
  name: string;
  lastArrivalAt: Instant;
  /** When its silence becomes unusual. */
  overdueAt: Instant;
}

const HISTORY_MONTH_COUNT = 8;
const MIN_ACTIVE_DAY_COUNT = 5;
const MAX_ACTIVE_DAY_COUNT = 30;
const MIN_SILENCE_MS = 4 * DAY_MS;
/** After this long, the user has probably stopped using the source. */
const WARNING_DURATION_MS = 30 * DAY_MS;

/** Texts with no sender are told apart by their wallet. */
function getSourceKey({ channel, sender, walletId }: Capture, country: string): string {
  return `${channel} ${findInstitution(sender, country)?.id ?? (getSenderKey(sender) || walletId)}`;
}

/** The past texts of an iPhone have no sender, unlike the later texts of the same bank. */
function hasKnownSource({ channel, sender, deviceSource, isSenderUnconfirmed }: Capture): boolean {
  if (isSenderUnconfirmed || (sender === '' && deviceSource === 'history')) return false;
  return channel === 'sms' || channel === 'notification';
}

/** Returns the newest capture of each source and day. */
const listDailyArrivals = memoizeByPartition(({ records }: MonthPartition<Capture>, country: string) => {
  const getDayKey = (capture: Capture): string =>
    `${getSourceKey(capture, country)} ${Math.floor(capture.receivedAt / DAY_MS)}`;
  return [...groupBy(records.filter(hasKnownSource), getDayKey).values()].flatMap((captures) => captures.slice(0, 1));
});

/** `arrivals` is newest first. A silence is unusual at twice the longest recent one. */
function measurePace(data: AccountData, arrivals: Capture[]): SourcePace | undefined {
  const [latest] = arrivals;
  if (!latest || arrivals.length < MIN_ACTIVE_DAY_COUNT) return undefined;
  const wallet = findWallet(data, latest.walletId);
  const name = findInstitution(latest.sender, data.profile.country)?.shortName ?? wallet?.name ?? latest.sender;
  if (name === '' || wallet?.archived) return undefined;

  const gapsMs = arrivals.map(({ receivedAt }, index) => (arrivals[index - 1]?.receivedAt ?? receivedAt) - receivedAt);
  const silenceMs = Math.max(MIN_SILENCE_MS, 2 * Math.max(...gapsMs));
  return { name, lastArrivalAt: latest.receivedAt, overdueAt: latest.receivedAt + silenceMs };
}

/** Returns the sources that have a usual pace and delivered something after `signedInAt`. */
export function listSourcePaces(data: AccountData, signedInAt: Instant = 0): SourcePace[] {
  const { country } = data.profile;
  const arrivals = data.captures
    .slice(0, HISTORY_MONTH_COUNT)
    .flatMap((partition) => listDailyArrivals(partition, country));
  return [...groupBy(arrivals, (capture) => getSourceKey(capture, country)).values()]
    .flatMap((sourceArrivals) => measurePace(data, sourceArrivals.slice(0, MAX_ACTIVE_DAY_COUNT)) ?? [])
    .filter(({ lastArrivalAt }) => lastArrivalAt >= signedInAt);
}

export function isSourceSilent({ overdueAt }: SourcePace, now: Instant): boolean {
  return now > overdueAt && now < overdueAt + WARNING_DURATION_MS;
}
