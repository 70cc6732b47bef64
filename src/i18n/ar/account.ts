import type { account as english } from '../en/account';
import type { ArabicMessages } from '../messageTypes';

export const account: ArabicMessages<typeof english> = {};
