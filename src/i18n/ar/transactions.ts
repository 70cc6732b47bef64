import type { transactions as english } from '../en/transactions';
import type { ArabicMessages } from '../messageTypes';

export const transactions: ArabicMessages<typeof english> = {};
