import type { ask as english } from '../en/ask';
import type { ArabicMessages } from '../messageTypes';

export const ask: ArabicMessages<typeof english> = {};
