import { normalizeForSearch } from '@safi/core/language';
import type { AccountData } from '@safi/core/records';
import { findCategoryId } from '@safi/core/reference';

import { listStems } from '../vocabulary/lexicon';
import { MIN_CUED_KEY_LENGTH, searchByName } from './findMerchants';
import type { Term } from './term';

const AUXILIARY_VERB = /^(?:did|does|has|is)$/i;
const ENGLISH_SPENDING_VERB = /^(?:spend|spent|spending|pay|paid|buy|bought)$/i;
const ARABIC_SPENDING_VERB = /^(?:صرف|[اأ]نفق)ت?$/;

/** True for the name in "did Noura spend" and in "صرفت نورة". */
function isSubjectOfSpending(terms: readonly Term[], index: number): boolean {
  const previousText = terms[index - 1]?.text ?? '';
  const nextText = terms[index + 1]?.text ?? '';
  return (
    (AUXILIARY_VERB.test(previousText) && ENGLISH_SPENDING_VERB.test(nextText)) ||
    ARABIC_SPENDING_VERB.test(index === 0 ? nextText : previousText)
  );
}

/** Reads the subject of a spending verb as a member. Any other person is unsupported, even one who is also a payee. */
export function readSpender(data: AccountData, terms: readonly Term[], term: Term): Term | undefined {
  if (!isSubjectOfSpending(terms, terms.indexOf(term))) return undefined;
  const { text } = term;
  const members = (data.ledger.memberNames ?? []).map(({ userId, displayName }) => ({ userId, name: displayName }));
  const [member, otherMember] = searchByName(members, text, MIN_CUED_KEY_LENGTH);
  if (member && !otherMember) return { kind: 'member', member, text };
  // Colloquial Arabic omits or attaches the preposition before a merchant: "صرفت أوبر".
  const isMerchant = findCategoryId(text) !== undefined || listStems(normalizeForSearch(text)).length > 0;
  return isMerchant ? undefined : { kind: 'unsupported', text };
}
