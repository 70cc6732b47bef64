import type { shortcuts as english } from '../en/shortcuts';
import type { ArabicMessages } from '../messageTypes';

export const shortcuts: ArabicMessages<typeof english> = {};
