import type { circles as english } from '../en/circles';
import type { ArabicMessages } from '../messageTypes';

export const circles: ArabicMessages<typeof english> = {};
