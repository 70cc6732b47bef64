import type { insights as english } from '../en/insights';
import type { ArabicMessages } from '../messageTypes';

export const insights: ArabicMessages<typeof english> = {};
