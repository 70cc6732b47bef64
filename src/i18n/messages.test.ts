import * as arabicMessages from './ar';
import * as englishMessages from './en';

/** Maps each dotted key to the texts of its plural forms, or to its only text. */
function flattenMessages(tree: object, prefix = ''): [string, string[]][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string[]][] => {
    if (typeof value === 'string') return [[prefix + name, [value]]];
    if ('one' in value && 'other' in value) return [[prefix + name, Object.values(value)]];
    return flattenMessages(value, `${prefix}${name}.`);
  });
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, texts]) => [key, new Set(texts.join().match(/\{\{\w+\}\}/g))]),
  );
}

test('Arabic has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey(arabicMessages)).toEqual(getPlaceholdersByKey(englishMessages));
});

test('no message is empty', () => {
  const entries = [...flattenMessages(englishMessages), ...flattenMessages(arabicMessages)];

  expect(entries.filter(([, texts]) => texts.includes(''))).toEqual([]);
});

test('Arabic messages use Latin digits', () => {
  const entries = flattenMessages(arabicMessages);

  expect(entries.filter(([, texts]) => /[٠-٩]/.test(texts.join()))).toEqual([]);
});
