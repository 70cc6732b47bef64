import type { widgets as english } from '../en/widgets';
import type { ArabicMessages } from '../messageTypes';

export const widgets: ArabicMessages<typeof english> = {};
