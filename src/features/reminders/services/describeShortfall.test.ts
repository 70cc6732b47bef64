import { buildTestData, TEST_NOW, TEST_TIME_ZONE } from '@safi/core/testing';

import { createFormatter } from '@/i18n/formatter';
import { createTranslator } from '@/i18n/translator';
import { SHORTFALL_RECORDS } from '~/dev/fixtures/aheadRecords';
import { listBriefs } from './listBriefs';

test('each brief up to a shortfall warns of it', () => {
  const storedData = buildTestData(SHORTFALL_RECORDS);
  const data = { ...storedData, profile: { ...storedData.profile, isBriefEnabled: true } };
  const formatter = createFormatter({
    language: 'en',
    areAmountsHidden: false,
    timeZone: TEST_TIME_ZONE,
    getNow: () => TEST_NOW,
  });

  const briefs = listBriefs({
    data,
    personalData: data,
    now: TEST_NOW,
    areAmountsHidden: false,
    formatter,
    t: createTranslator('en'),
  });

  const warningIds = briefs.filter(({ body }) => body.includes('You may run short on 20 January')).map(({ id }) => id);
  expect(warningIds).toEqual([16, 17, 18, 19, 20].map((day) => `brief_2027-01-${day}`));
});
