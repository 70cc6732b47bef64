import { HOUR_MS } from '@safi/core/calendar';
import { buildTestTexts, buildTestWallet, TEST_NOW, TEST_TIME_ZONE, type TestText } from '@safi/core/testing';

import { orderBankTexts } from './orderBankTexts';

const orderTexts = (texts: TestText[]) =>
  orderBankTexts(buildTestTexts(texts).captures, buildTestWallet(), TEST_TIME_ZONE);
const listBalances = (texts: TestText[]) =>
  orderTexts(texts).map(({ statedMinor }) => statedMinor && statedMinor / 100);
const stateTime = (hour: number) => ({
  parsed: { occurredAt: TEST_NOW + hour * HOUR_MS },
  capture: { rawText: `Paid at 1${hour}:00` },
});

test.each([
  [1, 2, 3],
  [1, 3, 2],
  [2, 1, 3],
  [2, 3, 1],
  [3, 1, 2],
  [3, 2, 1],
])('chains three texts that arrive at hours %i, %i and %i', (firstHour, secondHour, thirdHour) => {
  const texts = [
    { hour: firstHour, change: -100, balance: 900 },
    { hour: secondHour, change: -50, balance: 850 },
    { hour: thirdHour, change: -20, balance: 830 },
  ];

  expect(listBalances(texts)).toEqual([900, 850, 830]);
});

test('a stated time outranks the chain', () => {
  const texts = [
    { hour: 5, change: -100, balance: 900, ...stateTime(2) },
    { hour: 6, change: -50, balance: 850, ...stateTime(1) },
  ];

  expect(listBalances(texts)).toEqual([850, 900]);
});

test('the chain orders the texts of one stated minute', () => {
  const texts = [
    { hour: 1.001, change: -50, balance: 850, ...stateTime(1) },
    { hour: 1.002, change: -100, balance: 900, ...stateTime(1) },
  ];

  expect(listBalances(texts)).toEqual([900, 850]);
});

test('a late text without a balance goes before the balance that includes it', () => {
  const texts = [
    { hour: 1, change: -100, balance: 900 },
    { hour: 2, change: -50, balance: 830 },
    { hour: 3, change: -20 },
  ];

  expect(listBalances(texts)).toEqual([900, undefined, 830]);
});

test('removes a redelivered text that still waits', () => {
  const texts: TestText[] = [
    { hour: 1, change: -100, balance: 900, capture: { rawText: 'Paid 100' } },
    { hour: 2, change: -50, balance: 850 },
    { hour: 3, change: -100, balance: 900, capture: { rawText: 'Paid 100', state: 'pending' } },
  ];

  expect(listBalances(texts)).toEqual([900, 850]);
});

test('a merged copy gives its balance to its original', () => {
  const texts: TestText[] = [
    { hour: 1, change: -100 },
    { hour: 2, change: -100, balance: 900, capture: { state: 'merged', duplicateOfId: 'text0' } },
  ];

  expect(orderTexts(texts)).toMatchObject([{ occurredAt: TEST_NOW + HOUR_MS, statedMinor: 900_00 }]);
});
