import type { pro as english } from '../en/pro';
import type { ArabicMessages } from '../messageTypes';

export const pro: ArabicMessages<typeof english> = {};
