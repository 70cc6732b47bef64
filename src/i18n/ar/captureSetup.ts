import type { captureSetup as english } from '../en/captureSetup';
import type { ArabicMessages } from '../messageTypes';

export const captureSetup: ArabicMessages<typeof english> = {};
