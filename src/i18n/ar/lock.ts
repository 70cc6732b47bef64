import type { lock as english } from '../en/lock';
import type { ArabicMessages } from '../messageTypes';

export const lock: ArabicMessages<typeof english> = {};
