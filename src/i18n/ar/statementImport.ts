import type { statementImport as english } from '../en/statementImport';
import type { ArabicMessages } from '../messageTypes';

export const statementImport: ArabicMessages<typeof english> = {};
