import type { dataExport as english } from '../en/dataExport';
import type { ArabicMessages } from '../messageTypes';

export const dataExport: ArabicMessages<typeof english> = {};
