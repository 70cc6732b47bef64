import type { budgets as english } from '../en/budgets';
import type { ArabicMessages } from '../messageTypes';

export const budgets: ArabicMessages<typeof english> = {};
