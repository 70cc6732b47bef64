import type { Instant } from '@safi/core/calendar';
import { isAutomaticArrival } from '@safi/core/capture';
import { memoizeByPartition, type AccountData, type Capture, type MonthPartition } from '@safi/core/records';

const findPartitionArrival = memoizeByPartition(
  ({ records }: MonthPartition<Capture>, accountCreatedAt: Instant) =>
    records.find((capture) => isAutomaticArrival(capture, accountCreatedAt))?.receivedAt,
);

/**
 * Returns when a text last arrived by itself. Tests, pastes, statements and texts older than the account don't count,
 * nor do those from before `signedInAt`, which another phone received.
 */
export function findLastArrival(
  { captures, intakeStatus, profile }: AccountData,
  signedInAt: Instant = 0,
): Instant | undefined {
  const captureInstants = captures.map((partition) => findPartitionArrival(partition, profile.createdAt));
  const instants = [intakeStatus?.lastReceivedAt, ...captureInstants].filter((instant) => instant !== undefined);
  const lastArrivalAt = Math.max(...instants);
  return lastArrivalAt >= signedInAt ? lastArrivalAt : undefined;
}
