import { summarizeError } from './summarizeError';

function buildError(message: string, frameLines: string) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${frameLines}` });
}

test.each([
  ['V8', '    at async Store.commit (/home/mona/safi/store.ts:12:5)', 'Store.commit (store.ts:12:5)'],
  ['V8 without a function name', '    at /workspace/lib/index.js:3:9', 'anonymous (index.js:3:9)'],
  ['Hermes on Android', '    at commit (address at index.android.bundle:1:904)', 'commit (index.android.bundle:1:904)'],
  ['Hermes on iOS', '    at commit (address at /var/Safi.app/main.jsbundle:1:904)', 'commit (main.jsbundle:1:904)'],
  ['Metro', '    at commit (http://localhost:8081/index.bundle?platform=ios:70:2)', 'commit (index.bundle:70:2)'],
])('reads a frame of %s', (_, line, expected) => {
  expect(summarizeError(buildError('failed', line))).toEqual([{ type: 'TypeError', frames: [expected] }]);
});

test('omits a message line that has the format of a frame', () => {
  const error = buildError('Paid EGP 75\n    at Seoudi (shop.js:12:30)', '    at parse (alert.ts:1:2)');

  expect(summarizeError(error)[0]?.frames).toEqual(['parse (alert.ts:1:2)']);
});

test('omits the original message after `message` was replaced', () => {
  const error = buildError('Paid EGP 75\n    at Seoudi 12:30:45', '    at parse (alert.ts:1:2)');
  error.message = 'parsing failed';

  expect(summarizeError(error)[0]?.frames).toEqual(['parse (alert.ts:1:2)']);
});

test.each([
  [{ code: 'auth/user-not-found' }, 'auth/user-not-found'],
  [{ code: 14 }, '14'],
  [{ reason: 'tooLarge' }, 'tooLarge'],
  [{ reason: 'Paid EGP 75' }, undefined],
])('the code of an error with %j is %s', (fields, expected) => {
  expect(summarizeError(Object.assign(new Error(), fields))[0]?.code).toBe(expected);
});

test('follows `cause`', () => {
  const chain = summarizeError(new Error('outer', { cause: new RangeError('inner') }));

  expect(chain.map(({ type }) => type)).toEqual(['Error', 'RangeError']);
});

test('limits the length of a circular chain of causes', () => {
  const error = new Error();
  error.cause = error;

  expect(summarizeError(error)).toHaveLength(4);
});

test.each([
  ['Paid EGP 75', 'string'],
  [{ name: 'Mona' }, 'Object'],
])('keeps only the type of the thrown value %j', (value, type) => {
  expect(summarizeError(value)).toEqual([{ type, frames: [] }]);
});
