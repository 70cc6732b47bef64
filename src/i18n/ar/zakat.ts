import type { zakat as english } from '../en/zakat';
import type { ArabicMessages } from '../messageTypes';

export const zakat: ArabicMessages<typeof english> = {};
