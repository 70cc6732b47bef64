import type { auth as english } from '../en/auth';
import type { ArabicMessages } from '../messageTypes';

export const auth: ArabicMessages<typeof english> = {};
