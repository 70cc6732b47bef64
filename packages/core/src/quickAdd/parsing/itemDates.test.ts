import { buildTestData } from '@safi/core/testing';

import { parseQuickAdd } from './parseQuickAdd';

/** A Friday. */
const TODAY = '2027-01-15';
const data = buildTestData();

function parseItems(text: string) {
  return parseQuickAdd(data, text, TODAY);
}

describe('dates', () => {
  test.each([
    ['last night', '2027-01-14'],
    ['البارح', '2027-01-14'],
    ['awel embare7', '2027-01-13'],
    ['three days ago', '2027-01-12'],
    ['من ٤ أيام', '2027-01-11'],
    ['on Monday', '2027-01-11'],
    ['يوم الاتنين', '2027-01-11'],
    ['on Friday', '2027-01-15'],
    ['last Friday', '2027-01-08'],
    ['on the 20th', '2026-12-20'],
    ['يوم ٧', '2027-01-07'],
    ['on 28 Dec', '2026-12-28'],
    ['3/1', '2027-01-03'],
  ])('reads %j as %s', (dateText, value) => {
    expect(parseItems(`tea 45 ${dateText}`)).toMatchObject([
      { description: 'Tea', amount: { digits: '45' }, date: { value } },
    ]);
  });

  test.each(['tea 45 31/2', 'gym march 15', 'black friday tv 9000', 'غدا ١٥٠', 'باقة ٣٠ يوم ١٢', 'تاكسي ٦ اكتوبر ١٥٠'])(
    'finds no date in %j',
    (text) => {
      expect(parseItems(text)[0]?.date).toBeUndefined();
    },
  );

  test('an opening date holds for the later items', () => {
    expect(parseItems('yesterday tea 15, bus 9')[1]?.date?.value).toBe('2027-01-14');
  });

  test('a closing date holds only for its own item', () => {
    expect(parseItems('tea 15 yesterday, bus 9')[1]?.date).toBeUndefined();
  });

  test('a time of day is not the amount', () => {
    expect(parseItems('bus 9 at 10pm')).toMatchObject([{ amount: { digits: '9' }, time: '22:00' }]);
  });
});
