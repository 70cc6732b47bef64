import {
  AmbiguityError,
  StatementError,
  type Question,
  type RefusalReason,
  type StatementSettings,
  type Table,
} from '@safi/core/capture';

import { reportError } from '@/diagnostics';

export interface Answers {
  settings: StatementSettings;
  password?: string;
  /** For the rows of an app's export that state no currency. */
  currency?: string;
}

export type Interruption =
  | { status: 'question'; question: Question; table?: Table }
  | { status: 'refused'; reason: RefusalReason | 'unavailable'; detail?: string };

/** The part of the progress range that decoding the file takes. */
export const DECODING_PROGRESS_RATIO = 0.4;

/** Converts a question or a refusal to a result, and throws any other `error` again. */
export function convertReadingError(error: unknown, table?: Table): Interruption {
  if (error instanceof AmbiguityError) return { status: 'question', question: error.question, table };
  if (!(error instanceof StatementError)) throw error;
  reportError('readStatement', error);
  return { status: 'refused', reason: error.reason, detail: error.detail };
}
