import { tagPhrases } from '../tokens/tagPhrases';
import { tokenizeAlert } from '../tokens/tokenizeAlert';
import { resolveTime } from './resolveTime';

const parseRiyadhTime = (localTime: string) => Date.parse(`${localTime}+03:00`);
const resolveText = (text: string) =>
  resolveTime(
    tagPhrases(tokenizeAlert(text)),
    { channel: 'sms', receivedAt: parseRiyadhTime('2026-12-05T20:30') },
    { userCountry: 'SA', timeZone: 'Asia/Riyadh' },
  );

test.each([
  ['05/12/26 14:00', '2026-12-05T14:00'],
  ['12/05/26 14:00', '2026-12-05T14:00'],
  ['14:00 26-12-5', '2026-12-05T14:00'],
  ['on 20261204 2:00 PM', '2026-12-04T14:00'],
  ['Dec 4 12:10 AM', '2026-12-04T00:10'],
  ['31DEC 14:00', '2025-12-31T14:00'],
  ['05/12 08:29', '2026-12-05T20:29'],
  ['04/12/2026', '2026-12-04T20:30'],
])('reads %s as %s', (text, expected) => {
  expect(resolveText(text)?.occurredAt).toBe(parseRiyadhTime(expected));
});

test('never returns a time after arrival', () => {
  expect(resolveText('05/12/2026 21:30')?.occurredAt).toBe(parseRiyadhTime('2026-12-05T20:30'));
});

test.each(['25/12/2026', '31/02/2026', 'no date', 'call us 24/7', '28/12/26'])('finds no past date in %j', (text) => {
  expect(resolveText(text)).toBeUndefined();
});
