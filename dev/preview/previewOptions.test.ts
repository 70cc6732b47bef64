import { formatPreviewOptions, parsePreviewOptions } from './previewOptions';

test('omits undefined options from the query', () => {
  expect(formatPreviewOptions({ account: 'pro', language: undefined })).toBe('account=pro');
});

test('names an invalid parameter', () => {
  expect(() => parsePreviewOptions('?theme=sepia')).toThrow('at theme');
});
