import type { reminders as english } from '../en/reminders';
import type { ArabicMessages } from '../messageTypes';

export const reminders: ArabicMessages<typeof english> = {};
