import type { backup as english } from '../en/backup';
import type { ArabicMessages } from '../messageTypes';

export const backup: ArabicMessages<typeof english> = {};
