import type { receipts as english } from '../en/receipts';
import type { ArabicMessages } from '../messageTypes';

export const receipts: ArabicMessages<typeof english> = {};
