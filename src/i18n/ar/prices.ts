import type { prices as english } from '../en/prices';
import type { ArabicMessages } from '../messageTypes';

export const prices: ArabicMessages<typeof english> = {};
