import type { incomeSplit as english } from '../en/incomeSplit';
import type { ArabicMessages } from '../messageTypes';

export const incomeSplit: ArabicMessages<typeof english> = {};
