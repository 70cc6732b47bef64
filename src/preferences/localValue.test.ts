import { z } from 'zod';

import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { clearLocalValues, defineLocalValue } from './localValue';

const openCount = defineLocalValue('openCount', z.number(), 0);
const incrementCount = (count: number) => count + 1;

test('applies each of several concurrent updates', async () => {
  const storage = createFakeStorage();

  await Promise.all([1, 2, 3].map(() => openCount.update(storage, 'mona', incrementCount)));

  expect(await openCount.read(storage, 'mona')).toBe(3);
});

test('rejects an update whose write fails', async () => {
  const storage = createFakeStorage();
  storage.failAfterWrites(0);

  await expect(openCount.update(storage, 'mona', incrementCount)).rejects.toThrow();
});

test('clearLocalValues resets only the given account', async () => {
  const storage = createFakeStorage();
  await openCount.update(storage, 'mona', incrementCount);
  await openCount.update(storage, 'mona2', incrementCount);

  await clearLocalValues(storage, 'mona');

  expect([await openCount.read(storage, 'mona'), await openCount.read(storage, 'mona2')]).toEqual([0, 1]);
});
