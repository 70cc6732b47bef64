const MAX_CHAIN_LENGTH = 4;
const MAX_FRAME_COUNT = 8;

/** An error type or code, such as `TypeError`, `auth/user-not-found` or `ERR_CANCELED`. It has no digit or space. */
const IDENTIFIER_PATTERN = /^[a-z][a-z_./-]{0,59}$/i;
const FUNCTION_NAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>]+) /;
const FILE_NAME = String.raw`[\w.-]+\.(?:[cm]?[jt]sx?|(?:js)?bundle|hbc)`;
const BUNDLE_QUERY = String.raw`(?:(?:\?|//&)\S*)?`;
const FRAME_PATTERN = new RegExp(String.raw`^\s+at (?:.*[\s(/\\])?(${FILE_NAME})${BUNDLE_QUERY}(:\d+:\d+)\)?$`);

/** The parts of an error that hold no user data. */
export interface ErrorSummary {
  type: string;
  code?: string;
  /** Each is `functionName (fileName:line:column)`, innermost first. */
  frames: string[];
}

type ErrorFields = Partial<Record<'name' | 'message' | 'stack' | 'code' | 'reason' | 'cause', unknown>>;

function parseIdentifier(value: unknown): string | undefined {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : undefined;
}

function parseFrames({ stack, message }: ErrorFields): string[] {
  if (typeof stack !== 'string') return [];
  // On V8 and Hermes, `stack` begins with `message`, whose lines can have the format of a frame.
  const lines = stack.replace(String(message), '').split('\n');
  const frames = lines.flatMap((line) => {
    const [, fileName, position] = FRAME_PATTERN.exec(line) ?? [];
    return fileName ? `${FUNCTION_NAME_PATTERN.exec(line)?.[1] ?? 'anonymous'} (${fileName}${position})` : [];
  });
  return frames.slice(0, MAX_FRAME_COUNT);
}

function summarizeFields(error: ErrorFields): ErrorSummary {
  // A subclass that does not set `name` inherits "Error".
  const type = parseIdentifier(error.stack && error.name !== 'Error' ? error.name : error.constructor?.name);
  const code = Number.isInteger(error.code) ? String(error.code) : parseIdentifier(error.code ?? error.reason);
  return { type: type ?? 'Error', ...(code && { code }), frames: parseFrames(error) };
}

/** Returns the summary of `error`, then of each `cause`. Messages are omitted, because they can quote user data. */
export function summarizeError(error: unknown, maxLength = MAX_CHAIN_LENGTH): ErrorSummary[] {
  if (typeof error !== 'object' || error === null) return [{ type: typeof error, frames: [] }];
  const { cause }: ErrorFields = error;
  const causes = cause === undefined || maxLength === 1 ? [] : summarizeError(cause, maxLength - 1);
  return [summarizeFields(error), ...causes];
}
