import { parseAlert } from '@safi/core/capture';
import { formatDecimal } from '@safi/core/money';
import { alertNoticeSchema, parsedAlertSchema } from '@safi/core/records';
import { getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { readAlertSamples } from './alertSamples';
import { formatAlertResult } from './formatAlertResult';

const PROPERTY_OPTIONS = getPropertyParameters(2000);
const institutionSamples = readAlertSamples('institutions');
const samples = [...institutionSamples, ...readAlertSamples('wordings'), ...readAlertSamples('cards')];
const anySample = fc.constantFrom(...samples);

type Sample = (typeof samples)[number];

function parseSample(sample: Sample, text = sample.text) {
  return parseAlert({ ...sample, text }, sample);
}

function expectSameResult(sample: Sample, text: string) {
  expect(formatAlertResult(parseSample(sample, text))).toEqual(formatAlertResult(parseSample(sample)));
}

test('the digit script changes nothing', () => {
  const property = fc.property(anySample, fc.constantFrom('٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'), (sample, digits) => {
    expectSameResult(
      sample,
      sample.text.replace(/\d/g, (digit) => digits.charAt(Number(digit))),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the kind of whitespace changes nothing', () => {
  const anySpace = fc.constantFrom('\u00a0', '\u202f', '\t', '  ');
  const anyLineEnd = fc.constantFrom('\r\n', ' \n', '\n\n');
  const property = fc.property(anySample, anySpace, anyLineEnd, (sample, space, lineEnd) => {
    expectSameResult(sample, lineEnd + sample.text.replace(/ +/g, space).replaceAll('\n', lineEnd) + lineEnd);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a bidi mark at any position changes nothing', () => {
  const anyMark = fc.constantFrom('\u200e', '\u200f', '\u061c', '\u202b', '\u2066');
  const property = fc.property(anySample, anyMark, fc.nat(), (sample, mark, position) => {
    const characters = [...sample.text];
    characters.splice(position % characters.length, 0, mark);
    expectSameResult(sample, characters.join(''));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('another amount changes only the amount', () => {
  const property = fc.property(
    fc.constantFrom(...institutionSamples),
    fc.integer({ min: 1, max: 999_999_999 }),
    (sample, amountMinor) => {
      const result = parseSample(sample);
      fc.pre(result.isTransaction);
      const { start, end } = result.parsed.spans.find(({ field }) => field === 'amount')!;
      const amount = formatDecimal(amountMinor, result.parsed.currency);
      const amountText = sample.text.slice(start, end).replace(/\d([\d,.]*\d)?/, amount);

      const changedResult = parseSample(sample, sample.text.slice(0, start) + amountText + sample.text.slice(end));

      expect(formatAlertResult(changedResult)).toEqual({ ...formatAlertResult(result), amount });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('any mixture of words and characters gives a reason or a storable record', () => {
  const anyWord = fc.constantFrom(...new Set(samples.flatMap(({ text }) => text.split(/(?<=\s)/))));
  const anyParts = fc.array(fc.oneof(anyWord, anyWord, fc.string({ unit: 'binary' })), { maxLength: 40, size: 'max' });
  const property = fc.property(anySample, anyParts, (sample, parts) => {
    const result = parseSample(sample, parts.join(''));

    if (result.isTransaction) expect(parsedAlertSchema.parse(result.parsed)).toStrictEqual(result.parsed);
    else if (result.notice) expect(alertNoticeSchema.parse(result.notice)).toStrictEqual(result.notice);
    else expect(result.reason).toEqual(expect.any(String));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
