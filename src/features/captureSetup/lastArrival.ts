import type { Instant } from '@safi/core/calendar';
import { memoizeByPartition, type AccountData, type Capture, type MonthPartition } from '@safi/core/records';

function isAutomaticArrival({ channel, deviceSource }: Capture): boolean {
  return (channel === 'sms' || channel === 'notification') && deviceSource !== 'history';
}

const findPartitionArrival = memoizeByPartition(
  ({ records }: MonthPartition<Capture>) => records.find(isAutomaticArrival)?.receivedAt,
);

/** Returns when a text last arrived by itself. Tests, pastes, statements and past texts do not count. */
export function findLastArrival(data: Pick<AccountData, 'captures' | 'intakeStatus'>): Instant | undefined {
  const instants = [
    data.intakeStatus?.lastReceivedAt,
    ...data.captures.map((partition) => findPartitionArrival(partition)),
  ].filter((instant) => instant !== undefined);
  return instants.length > 0 ? Math.max(...instants) : undefined;
}
