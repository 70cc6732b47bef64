import type { sharedLedger as english } from '../en/sharedLedger';
import type { ArabicMessages } from '../messageTypes';

export const sharedLedger: ArabicMessages<typeof english> = {};
