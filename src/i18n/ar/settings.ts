import type { settings as english } from '../en/settings';
import type { ArabicMessages } from '../messageTypes';

export const settings: ArabicMessages<typeof english> = {};
