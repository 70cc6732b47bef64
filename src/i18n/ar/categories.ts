import type { categories as english } from '../en/categories';
import type { ArabicMessages } from '../messageTypes';

export const categories: ArabicMessages<typeof english> = {};
