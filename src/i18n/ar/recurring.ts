import type { recurring as english } from '../en/recurring';
import type { ArabicMessages } from '../messageTypes';

export const recurring: ArabicMessages<typeof english> = {};
