import type { aiParsing as english } from '../en/aiParsing';
import type { ArabicMessages } from '../messageTypes';

export const aiParsing: ArabicMessages<typeof english> = {};
