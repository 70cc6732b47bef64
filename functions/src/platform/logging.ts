import * as logger from 'firebase-functions/logger';

/** Logs the type, code and stack frames of `error`. Its message is omitted, because it can quote user data. */
export function logFailure(functionName: string, error: unknown): void {
  const details = error instanceof Error && {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/^ {4}at .+$/gm),
  };
  logger.error(`${functionName} failed`, { ...details });
}

/**
 * The runtime parses a JSON body before any handler runs, and Express prints a parse error with `console.error`.
 * That error quotes part of the body, and the runtime offers no error middleware, so it is replaced at the console.
 */
export function redactBodyParserErrors(): void {
  const printError = console.error;
  console.error = (...values: unknown[]) => {
    const isParseError = values.some((value) => typeof value === 'string' && /^SyntaxError: .*JSON/s.test(value));
    printError(...(isParseError ? ['SyntaxError: the request body is not valid JSON'] : values));
  };
}
