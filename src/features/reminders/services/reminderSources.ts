import { listBriefs } from './listBriefs';
import { listCardReminders } from './listCardReminders';
import { listWarrantyReminders } from './listWarrantyReminders';
import { listZakatReminders } from './listZakatReminders';
import type { ReminderSource } from './reminder';

/** Every dated notification comes from this list: the scheduler cancels any other. */
export const REMINDER_SOURCES: readonly ReminderSource[] = [
  listBriefs,
  listCardReminders,
  listWarrantyReminders,
  listZakatReminders,
];
