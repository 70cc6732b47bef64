import type { debts as english } from '../en/debts';
import type { ArabicMessages } from '../messageTypes';

export const debts: ArabicMessages<typeof english> = {};
