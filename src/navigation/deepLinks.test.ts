import { createDeepLinkUrl, MAX_LINK_TEXT_LENGTH, MAX_URL_LENGTH, parseDeepLinkUrl } from './deepLinks';

test('omits the query string when no parameter has a value', () => {
  expect(createDeepLinkUrl({ target: 'add', text: undefined })).toBe('safi://add');
});

test.each(['coffee 45, taxi 80', 'قهوة ٤٥ و تاكسي ٨٠', 'H&M 10% #2 +5 ?a=b'])('round-trips the text %s', (text) => {
  expect(parseDeepLinkUrl(createDeepLinkUrl({ target: 'add', text }))).toEqual({ quickAdd: { text } });
});

test('accepts Arabic text of the maximum length', () => {
  const text = 'ق'.repeat(MAX_LINK_TEXT_LENGTH);

  expect(parseDeepLinkUrl(createDeepLinkUrl({ target: 'add', text }))).toEqual({ quickAdd: { text } });
});

test('accepts a trailing slash', () => {
  expect(parseDeepLinkUrl('safi://inbox/')).toEqual({ route: ['ReviewInbox'] });
});

test('drops undeclared parameters', () => {
  expect(parseDeepLinkUrl('safi://add?text=tea&save=true')).toEqual({ quickAdd: { text: 'tea' } });
});

test('keeps a malformed percent escape as text', () => {
  expect(parseDeepLinkUrl('safi://add?text=10%')).toEqual({ quickAdd: { text: '10%' } });
});

test.each([
  ['the share extension URL', 'safi://expo-sharing'],
  ['an unknown target', 'safi://transfer'],
  ['an inherited property name', 'safi://constructor'],
  ['another scheme', 'https://inbox'],
  ['a path', 'safi://inbox/accept'],
  ['text over the limit', `safi://add?text=${'a'.repeat(MAX_LINK_TEXT_LENGTH + 1)}`],
  ['a URL over the limit', `safi://home?padding=${'a'.repeat(MAX_URL_LENGTH)}`],
])('ignores %s', (_description, url) => {
  expect(parseDeepLinkUrl(url)).toBeUndefined();
});
