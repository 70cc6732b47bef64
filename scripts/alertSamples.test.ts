import { explainAlert, listAlertRuleIds, listFinancialKeywords, parseAlert } from '@safi/core/capture';
import { normalizeForSearch } from '@safi/core/language';
import { findInstitution } from '@safi/core/reference';

import { readAlertSamples } from './alertSamples';
import { formatAlertResult } from './formatAlertResult';

const institutionSamples = readAlertSamples('institutions');
const samples = [...institutionSamples, ...readAlertSamples('wordings'), ...readAlertSamples('cards')];

type Sample = (typeof samples)[number];

function parseSample(sample: Sample, text = sample.text) {
  return parseAlert({ ...sample, text }, sample);
}

test.each(samples)('reads $text', (sample) => {
  const fields = new Map(Object.entries(formatAlertResult(parseSample(sample))));

  expect(Object.fromEntries(Object.keys(sample.expected).map((key) => [key, fields.get(key) ?? null]))).toMatchObject(
    sample.expected,
  );
});

test('every rule decides a sample', () => {
  const decidingRuleIds = new Set(samples.flatMap((sample) => explainAlert(sample, sample).rules));

  expect(listAlertRuleIds().filter((id) => !decidingRuleIds.has(id))).toEqual([]);
});

test('knows the sender of every institution sample', () => {
  const unknownSamples = institutionSamples.filter(({ sender, country }) => !findInstitution(sender, country));

  expect(unknownSamples.map(({ sender }) => sender)).toEqual([]);
});

test('finds a financial keyword in every transaction and notice', () => {
  const keywords = listFinancialKeywords();
  const texts = samples
    .filter(({ expected }) => expected.isTransaction || expected.notice)
    .map(({ text }) => normalizeForSearch(text));

  expect(texts.filter((text) => !keywords.some((keyword) => text.includes(keyword)))).toEqual([]);
});
