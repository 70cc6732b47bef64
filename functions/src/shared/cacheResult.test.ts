import { cacheResult } from './cacheResult';

test.each([
  [999, 'first'],
  [1000, 'second'],
])('after %d of 1000 ms returns the %s result', async (elapsedMs, expected) => {
  let now = 0;
  const getValue = cacheResult(jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second'), 1000, () => now);

  await getValue();
  now = elapsedMs;

  expect(await getValue()).toBe(expected);
});

test('loads again after a rejection', async () => {
  const loadValue = jest.fn().mockRejectedValueOnce(new Error('unavailable')).mockResolvedValue('value');
  const getValue = cacheResult(loadValue, 1000, () => 0);

  await expect(getValue()).rejects.toThrow('unavailable');

  expect(await getValue()).toBe('value');
});
