import { deriveId } from '@safi/core/records';
import { Mutex } from 'async-mutex';

import { reportRejections } from '@/diagnostics';
import type { PushService, ScheduledNotification } from '@/services/pushService';
import type { ReminderContext, ReminderSource } from './reminder';

/** iOS keeps 64. Later reminders are scheduled as earlier ones pass. */
const MAX_SCHEDULED_COUNT = 60;

const mutex = new Mutex();

/** Returns the earliest future reminders. Each id ends in a hash of the content, so an equal id means no change. */
export function listReminders(sources: readonly ReminderSource[], context: ReminderContext): ScheduledNotification[] {
  return sources
    .flatMap((planSource) => planSource(context))
    .filter(({ deliverAt }) => deliverAt > context.now)
    .sort((first, second) => first.deliverAt - second.deliverAt)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map((reminder) => {
      const { id, deliverAt, title, body, url } = reminder;
      return { ...reminder, id: `${id}_${deriveId(deliverAt, title, body, url)}` };
    });
}

/** Makes the phone's schedule equal to `reminders`. Calls run one at a time, and stop once `signal` is aborted. */
export function applySchedule(
  push: PushService,
  reminders: readonly ScheduledNotification[],
  signal: AbortSignal,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const scheduledIds = await push.getScheduledIds();
    const staleIds = scheduledIds.filter((id) => !reminders.some((reminder) => reminder.id === id));
    const newReminders = reminders.filter(({ id }) => !scheduledIds.includes(id));
    // A refused request must not block the others. The next call finds the difference and repeats it.
    if (signal.aborted) return;
    await reportRejections(
      'cancelNotification',
      staleIds.map((id) => push.cancelNotification(id)),
    );
    if (signal.aborted) return;
    await reportRejections(
      'scheduleNotification',
      newReminders.map((reminder) => push.scheduleNotification(reminder)),
    );
  });
}
