import { tagPhrases } from '../tokens/tagPhrases';
import { tokenizeAlert } from '../tokens/tokenizeAlert';
import { mergeCues, readSentences } from './readSentences';

const readCues = (text: string) => mergeCues(readSentences(tagPhrases(tokenizeAlert(text))));

test.each([
  ['was debited', 'posted'],
  ['تم خصم', 'posted'],
  ['تم رد المبلغ', 'returned'],
  ['your purchase was approved', 'completed'],
  ['will be debited', 'planned'],
  ["n'a pas été débité", 'negated'],
])('reads %j as %s', (text, cue) => {
  expect(readCues(text)).toContain(cue);
});

test.each(['سيتم خصم', 'was not debited', 'call us if you were debited'])('asserts no debit in %j', (text) => {
  expect(readCues(text)).not.toContain('debit');
});
