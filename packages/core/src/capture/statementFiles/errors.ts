import type { StatementSettings } from './settings';

export const MAX_STATEMENT_MEGABYTES = 20;
export const MAX_STATEMENT_ROW_COUNT = 50_000;
export const MAX_IMPORTED_ACCOUNT_COUNT = 200;

const REFUSAL_MESSAGES = {
  empty: 'the file is empty',
  tooLarge: `the file is larger than ${MAX_STATEMENT_MEGABYTES} MB`,
  tooManyRows: `the file has more than ${MAX_STATEMENT_ROW_COUNT} rows`,
  tooManyAccounts: `the file has more than ${MAX_IMPORTED_ACCOUNT_COUNT} accounts`,
  tooManyCells: 'the file has more cells, or longer ones, than a statement has',
  corrupt: 'the file is corrupt, or is not CSV, XLSX, XLS, PDF, OFX or QIF',
  unsupported: 'the format of the file is not supported',
  scanned: 'the file is an image or a scan without a text layer',
  noTable: 'the file has no rows with a date and an amount',
  encryptedWorkbook: 'the workbook is encrypted',
  passwordRequired: 'the PDF needs a password',
  passwordIncorrect: 'the password of the PDF is incorrect',
};
export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

/** The file cannot be read. The message holds none of its content. */
export class StatementError extends Error {
  constructor(
    readonly reason: RefusalReason,
    /** For `unsupported`, the name of the format. */
    readonly detail?: string,
    options?: ErrorOptions,
  ) {
    super(detail ? `${REFUSAL_MESSAGES[reason]}: ${detail}` : REFUSAL_MESSAGES[reason], options);
  }
}

export interface QuestionOption {
  answer: StatementSettings;
  /** What the example means under this answer: a date, a decimal, a direction, a text or a name. */
  reading: string;
}

export interface Question {
  setting: keyof StatementSettings;
  /** Text from the file that shows the ambiguity. May be empty. */
  example: string;
  options: QuestionOption[];
}

/** The file has more than one reading. Parse it again with the answer of one option. */
export class AmbiguityError extends Error {
  constructor(readonly question: Question) {
    super(`the file does not determine the setting "${question.setting}"`);
  }
}

export function assertStatementSize(sizeBytes: number): void {
  if (sizeBytes > MAX_STATEMENT_MEGABYTES * 1024 * 1024) throw new StatementError('tooLarge');
}
