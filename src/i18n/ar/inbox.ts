import type { inbox as english } from '../en/inbox';
import type { ArabicMessages } from '../messageTypes';

export const inbox: ArabicMessages<typeof english> = {};
