import { tagPhrases } from '../tokens/tagPhrases';
import { tokenizeAlert } from '../tokens/tokenizeAlert';
import { findAmounts } from './findAmounts';
import { untagDescriptors } from './untagDescriptors';

function getWordTags(text: string, word: string) {
  const tokens = tagPhrases(tokenizeAlert(text));
  return untagDescriptors(tokens, findAmounts(tokens)).find((token) => token.text === word)?.tags;
}

test.each([
  ['Paid $5 at VISA CENTER on 05/12', 'visa'],
  ['Paid $5 at VFS Visa Services', 'visa'],
  ['Paid $5 at MICROSOFT ACCOUNT on 05/12', 'account'],
  ['Paid $5 to Card Factory', 'card'],
  ['شراء 5 ريال لدى شركة الشحن السريع', 'الشحن'],
])('untags a word inside the name in %j', (text, word) => {
  expect(getWordTags(text, word)).toEqual([]);
});

test.each([
  ['Paid $5 at WILLOW CARD 4410', 'card'],
  ['Purchase of $5 at WILLOW DECLINED', 'declined'],
  ['Paid $5 at WILLOW ATM DOWNTOWN', 'atm'],
  ['Paid $5 to Willow Rewards Card', 'card'],
])('keeps the tag of a word that describes the transaction in %j', (text, word) => {
  expect(getWordTags(text, word)).toContain(word);
});

test('marks a refund word inside a name as a possible refund', () => {
  expect(getWordTags('Paid $5 at PLANET TAX REFUND', 'refund')).toEqual(['possibleRefund']);
});
