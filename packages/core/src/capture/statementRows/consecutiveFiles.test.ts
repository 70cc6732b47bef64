import { buildTestRows, createTestInbox, importTestRows } from '@safi/core/testing';

describe('consecutive files', () => {
  test.each([
    ['2027-01-02 -580 ZOOBA', 'possibleDuplicate'],
    ['2027-01-07 -580 ZOOBA', 'new'],
    ['2027-01-02 -580 DEFACTO', 'new'],
  ])('after a purchase of 31 December, "%s" is %s', (line, expected) => {
    const inbox = createTestInbox();
    importTestRows(inbox, buildTestRows('2026-12-20 -70 KAZYON', '2026-12-31 -580 ZOOBA'));

    expect(importTestRows(inbox, buildTestRows(line)).rowStatuses).toEqual([expected]);
  });
});
