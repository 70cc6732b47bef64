import { planBriefs } from './planBriefs';
import type { ReminderSource } from './reminder';

/** Every dated notification comes from this list: the scheduler cancels any other. */
export const REMINDER_SOURCES: readonly ReminderSource[] = [planBriefs];
