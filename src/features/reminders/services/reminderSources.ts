import { planBriefs } from './planBriefs';
import { planWarrantyReminders } from './planWarrantyReminders';
import { planZakatReminders } from './planZakatReminders';
import type { ReminderSource } from './reminder';

/** Every dated notification comes from this list: the scheduler cancels any other. */
export const REMINDER_SOURCES: readonly ReminderSource[] = [planBriefs, planWarrantyReminders, planZakatReminders];
