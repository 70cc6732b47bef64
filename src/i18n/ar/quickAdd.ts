import type { quickAdd as english } from '../en/quickAdd';
import type { ArabicMessages } from '../messageTypes';

export const quickAdd: ArabicMessages<typeof english> = {};
