import type { atms as english } from '../en/atms';
import type { ArabicMessages } from '../messageTypes';

export const atms: ArabicMessages<typeof english> = {};
