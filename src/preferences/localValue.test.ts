import { z } from 'zod';

import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { clearLocalValues, defineLocalValue } from './localValue';

const openCount = defineLocalValue('openCount', z.number(), 0);
const incrementCount = (count: number) => count + 1;

test('applies each of several concurrent updates', async () => {
  const storage = createFakeStorage();

  await Promise.all([1, 2, 3].map(() => openCount.updateValue(storage, 'mona', incrementCount)));

  expect(await openCount.readValue(storage, 'mona')).toBe(3);
});

test('rejects an update whose write fails', async () => {
  const storage = createFakeStorage();
  storage.failAfterWrites(0);

  await expect(openCount.updateValue(storage, 'mona', incrementCount)).rejects.toThrow();
});

test('clearLocalValues resets only the given account', async () => {
  const storage = createFakeStorage();
  await openCount.updateValue(storage, 'mona', incrementCount);
  await openCount.updateValue(storage, 'mona2', incrementCount);

  await clearLocalValues(storage, 'mona');

  expect(await openCount.readValue(storage, 'mona')).toBe(0);
  expect(await openCount.readValue(storage, 'mona2')).toBe(1);
});
