import { ApiError } from '@safi/core/api';

import type { ServerServices } from '../serverServices';

export interface RateLimit {
  /** Unique among the limits: it is part of the counter's id. */
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

/**
 * Counts one request of `userId` in the current fixed window, and returns false past the limit.
 * A transaction would make concurrent requests abort each other, so the counter is incremented and then read.
 * The limit is never exceeded; a burst that crosses it may be refused slightly early.
 */
export async function consumeRateLimit(
  { database, getNow }: ServerServices,
  { name, maxRequestCount, windowMs }: RateLimit,
  userId: string,
): Promise<boolean> {
  const windowIndex = Math.floor(getNow() / windowMs);
  const counterPath = `rateLimits/${userId}_${name}_${windowIndex}`;
  // A TTL policy in firestore.indexes.json deletes the counter after `expiresAt`.
  await database.incrementField(counterPath, 'requestCount', { expiresAt: new Date((windowIndex + 1) * windowMs) });

  const counter = await database.getDocument(counterPath);
  return Number(counter?.requestCount) <= maxRequestCount;
}

/** Counts one request of `userId`, and throws `rateLimited` past `limit`. */
export async function enforceRateLimit(services: ServerServices, limit: RateLimit, userId: string): Promise<void> {
  if (await consumeRateLimit(services, limit, userId)) return;
  throw new ApiError('rateLimited', `${limit.name} allows ${limit.maxRequestCount} requests in ${limit.windowMs} ms`);
}
