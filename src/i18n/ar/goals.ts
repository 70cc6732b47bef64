import type { goals as english } from '../en/goals';
import type { ArabicMessages } from '../messageTypes';

export const goals: ArabicMessages<typeof english> = {};
