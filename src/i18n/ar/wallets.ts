import type { wallets as english } from '../en/wallets';
import type { ArabicMessages } from '../messageTypes';

export const wallets: ArabicMessages<typeof english> = {};
