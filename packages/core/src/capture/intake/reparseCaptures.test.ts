import type { Capture, Draft } from '@safi/core/records';
import { buildTestAlert, createTestInbox, TEST_NOW } from '@safi/core/testing';

import { PARSER_VERSION } from '../alerts/parseAlert';
import type { BankPattern } from '../alerts/patterns/bankPattern';
import { planTeachFormat } from '../learning/planTeachFormat';
import { planAutoPost } from './planIngestAlerts';
import { MAX_REPARSE_COUNT } from './reparseCaptures';

const FAILED: Draft<Capture> = {
  id: 'text',
  channel: 'sms',
  sender: 'CIB',
  rawText: 'Your card 7713 was charged EGP 120.00 at GOURMET',
  receivedAt: TEST_NOW,
  state: 'failed',
  confidence: 0,
  countsTowardQuota: false,
};
const MISREAD_FIELDS = { direction: 'debit', type: 'expense', amountMinor: 7713_00, currency: 'EGP' } as const;
const MISREAD = {
  ...FAILED,
  state: 'pending',
  confidence: 0.9,
  parsed: { ...MISREAD_FIELDS, spans: [] },
} satisfies Draft<Capture>;
const UNKNOWN_FORMAT = { ...FAILED, rawText: 'Mvt out 75.50 seq 12', parserVersion: PARSER_VERSION };
const PATTERN: BankPattern = {
  id: 'movement',
  country: 'EG',
  senderIds: ['CIB'],
  regex: String.raw`mvt out ([\d.]+)`,
  fieldsMap: { direction: 'debit', type: 'expense', amount: 1 },
  version: 1,
};

function createInbox(captures: Draft<Capture>[], autoPost = false) {
  const inbox = createTestInbox({ autoPost, captures });
  return {
    ...inbox,
    processCaptures: (patterns?: BankPattern[]) =>
      inbox.commitPlan((data, now) => planAutoPost(data, now, undefined, patterns)),
    listCaptures: () => inbox.getData().captures.flatMap(({ records }) => records),
  };
}

function reparseCapture(capture: Draft<Capture>, patterns?: BankPattern[]) {
  const inbox = createInbox([capture]);
  inbox.processCaptures(patterns);
  return inbox.listCaptures()[0];
}

describe('after the parser changes', () => {
  test('an unreadable text is read and auto-posted', () => {
    const inbox = createInbox([FAILED], true);

    inbox.processCaptures();

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 120_00 }]);
  });

  test('a waiting text gets the new reading', () => {
    expect(reparseCapture(MISREAD)?.parsed?.amountMinor).toBe(120_00);
  });

  test('a chosen category stays', () => {
    expect(
      reparseCapture({ ...MISREAD, parsed: { ...MISREAD.parsed, categoryId: 'health' } })?.parsed?.categoryId,
    ).toBe('health');
  });

  test('a statement that was read as a payment becomes informational', () => {
    const rawText = 'Your card 7713 statement was sent. Total due EGP 900.00';

    expect(reparseCapture({ ...MISREAD, rawText })?.state).toBe('informational');
  });

  test('a one-time code is erased', () => {
    expect(reparseCapture({ ...MISREAD, rawText: 'Your OTP for EGP 120.00 is 551209' })).toBeUndefined();
  });

  test('an offer waits for the user instead of posting', () => {
    const capture = reparseCapture({ ...MISREAD, rawText: 'Win up to EGP 500 today' });

    expect(capture).toMatchObject({ state: 'pending', confidence: 0.6 });
  });

  test('a merged text that is no copy after all waits on its own', () => {
    const rawText = 'Your card 7713 was charged EGP 45.00 at UBER';
    const inbox = createInbox([MISREAD, { ...MISREAD, id: 'copy', rawText, state: 'merged', duplicateOfId: 'text' }]);

    inbox.processCaptures();

    expect(inbox.listCaptures()).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);
  });

  test('one commit parses at most MAX_REPARSE_COUNT texts', () => {
    const inbox = createInbox(
      Array.from({ length: MAX_REPARSE_COUNT + 1 }, (_value, index) => ({ ...FAILED, id: `text${index}` })),
    );

    inbox.processCaptures();

    expect(inbox.listCaptures().filter(({ state }) => state === 'failed')).toHaveLength(1);
  });

  test('a second run changes nothing', () => {
    const inbox = createInbox([MISREAD, { ...FAILED, id: 'other', rawText: 'Purchase on card 7713 at GOURMET' }]);
    inbox.processCaptures();

    expect(inbox.processCaptures()).toEqual([]);
  });

  test.each([
    ['that AI made or the user undid', { isAutoPostBlocked: true }],
    ['that the balances reversed', { parsed: { ...MISREAD.parsed, isReversed: true } }],
    ['of a newer parser', { parserVersion: PARSER_VERSION + 1 }],
    ['with patterns that this device lacks', { patternsVersion: 1 }],
  ])('a reading %s stays', (_name, fields) => {
    expect(reparseCapture({ ...MISREAD, ...fields })?.parsed).toMatchObject(MISREAD_FIELDS);
  });
});

describe('after a pattern changes', () => {
  test("its sender's unreadable text is read", () => {
    expect(reparseCapture(UNKNOWN_FORMAT, [PATTERN])?.parsed?.amountMinor).toBe(75_50);
  });

  test("another sender's text is not rewritten", () => {
    expect(createInbox([UNKNOWN_FORMAT]).processCaptures([{ ...PATTERN, senderIds: ['NBE'] }])).toEqual([]);
  });

  test('a withdrawn pattern no longer decides', () => {
    const wrongPattern = { ...PATTERN, regex: String.raw`card (\d+)` };
    const inbox = createInbox([]);
    inbox.receiveAlerts([buildTestAlert(FAILED.rawText, 0, 'CIB')], { bankPatterns: [wrongPattern] });

    inbox.processCaptures([{ ...wrongPattern, senderIds: [], version: 2 }]);

    expect(inbox.listCaptures()).toMatchObject([{ parsed: { amountMinor: 120_00 } }]);
  });

  test('a reading that the user taught stays', () => {
    const sample = { amountSpan: { start: 8, end: 13 }, type: 'income', direction: 'credit', currency: 'EGP' } as const;
    const inbox = createInbox([UNKNOWN_FORMAT]);
    inbox.commitPlan((data, now) => planTeachFormat(data, 'text', sample, now));

    inbox.processCaptures([PATTERN]);

    expect(inbox.listCaptures()).toMatchObject([{ parsed: { direction: 'credit' } }]);
  });
});
