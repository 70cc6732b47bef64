import type { Instant } from '@safi/core/calendar';
import { isAutomaticArrival } from '@safi/core/capture';
import { memoizeByPartition, type AccountData, type Capture, type MonthPartition } from '@safi/core/records';

const findPartitionArrival = memoizeByPartition(
  ({ records }: MonthPartition<Capture>, accountCreatedAt: Instant) =>
    records.find((capture) => isAutomaticArrival(capture, accountCreatedAt))?.receivedAt,
);

/** Returns when a text last arrived by itself. Tests, pastes, statements and texts older than the account don't count. */
export function findLastArrival({ captures, intakeStatus, profile }: AccountData): Instant | undefined {
  const captureInstants = captures.map((partition) => findPartitionArrival(partition, profile.createdAt));
  const instants = [intakeStatus?.lastReceivedAt, ...captureInstants].filter((instant) => instant !== undefined);
  return instants.length > 0 ? Math.max(...instants) : undefined;
}
