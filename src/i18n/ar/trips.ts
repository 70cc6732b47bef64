import type { trips as english } from '../en/trips';
import type { ArabicMessages } from '../messageTypes';

export const trips: ArabicMessages<typeof english> = {};
