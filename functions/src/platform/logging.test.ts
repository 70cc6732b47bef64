import * as logger from 'firebase-functions/logger';

import { logFailure, redactBodyParserErrors } from './logging';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

function getParseErrorStack(body: string) {
  try {
    JSON.parse(body);
  } catch (error) {
    return (error as Error).stack;
  }
}

afterEach(() => jest.restoreAllMocks());

test('a failure is logged without its message, even one shaped like a stack frame', () => {
  logFailure('receiveAlert', new TypeError('Paid EGP 50\n    at GOURMET'));

  const output = JSON.stringify(jest.mocked(logger.error).mock.calls);
  expect(output).toContain('TypeError');
  expect(output).not.toMatch(/EGP|GOURMET/);
});

test.each([
  [
    'a JSON parse error is replaced',
    getParseErrorStack('{"text": EGP 50}'),
    'SyntaxError: the request body is not valid JSON',
  ],
  ['another error is printed', 'Error: timeout', 'Error: timeout'],
])('%s', (_, line, expectedLine) => {
  const printError = jest.spyOn(console, 'error').mockImplementation();
  redactBodyParserErrors();

  console.error(line);

  expect(printError.mock.calls).toEqual([[expectedLine]]);
});
