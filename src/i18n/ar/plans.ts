import type { plans as english } from '../en/plans';
import type { ArabicMessages } from '../messageTypes';

export const plans: ArabicMessages<typeof english> = {};
