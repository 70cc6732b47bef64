import type { installments as english } from '../en/installments';
import type { ArabicMessages } from '../messageTypes';

export const installments: ArabicMessages<typeof english> = {};
