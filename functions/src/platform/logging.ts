import { summarizeError } from '@safi/core/primitives';
import * as logger from 'firebase-functions/logger';

/** Logs the type, code and stack frames of `error` and of its causes, never a message. */
export function logFailure(functionName: string, error: unknown): void {
  const [summary, ...causes] = summarizeError(error);
  logger.error(`${functionName} failed`, {
    errorName: summary?.type,
    errorCode: summary?.code,
    stackFrames: summary?.frames,
    causes,
  });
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
