import { encodeStorageKey } from './encodeStorageKey';

test("encodes Firebase's key in the characters that secure storage accepts", () => {
  expect(encodeStorageKey('firebase:authUser:AIza-key_1:[DEFAULT]')).toMatch(/^[\w.-]+$/);
});

test('keeps a key distinct from its own encoding', () => {
  expect(encodeStorageKey(encodeStorageKey('a:b'))).not.toBe(encodeStorageKey('a:b'));
});
