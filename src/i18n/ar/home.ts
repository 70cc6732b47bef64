import type { home as english } from '../en/home';
import type { ArabicMessages } from '../messageTypes';

export const home: ArabicMessages<typeof english> = {};
