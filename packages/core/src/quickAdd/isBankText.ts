import type { Instant } from '@safi/core/calendar';
import { buildAlertContext, MAX_PASTE_LENGTH, parseAlert, splitPastedText } from '@safi/core/capture';
import type { AccountData } from '@safi/core/records';

import { MAX_QUICK_ADD_LENGTH } from './parsing/parseQuickAdd';

const MIN_BANK_TEXT_LENGTH = 30;
const SECOND_PERSON = /\b(?:your|votre)\b|^(?:you|vous)\b|بطاقتك|حسابك|محفظتك|رصيدك|عميلنا/im;
const MASKED_DIGITS = /(?:[*•]|xx)\d{3}|\d{3}\*(?!\d)/i;
/** A label, a time, a numeric date or the passive voice. People type these too, but seldom beside a card's digits. */
const FORMAL_WORDING = /:|\d[/-]\w+[/-]\d|\b(?:charged|debited|credited)\b|(?:^|\s)تمت?\s/i;

/** True when `text` begins with a message that a bank wrote. The alert parser alone also accepts typed entries. */
export function isBankText(data: AccountData, text: string, now: Instant): boolean {
  if (text.length < MIN_BANK_TEXT_LENGTH || text.length > MAX_PASTE_LENGTH) return false;
  const context = buildAlertContext(data, []);
  const [alert] = splitPastedText(text.slice(0, MAX_QUICK_ADD_LENGTH), now, context);
  if (!alert) return false;

  const result = parseAlert(alert, context);
  const hasBankWording = SECOND_PERSON.test(alert.text) || MASKED_DIGITS.test(alert.text);
  if (!result.isTransaction)
    return hasBankWording && (result.notice !== undefined || ['otp', 'declined'].includes(result.reason));
  const { balance, availableLimit, reference, last4 } = result.parsed;
  const hasBankField = (balance ?? availableLimit ?? reference) !== undefined;
  return hasBankWording || hasBankField || (last4 !== undefined && FORMAL_WORDING.test(alert.text));
}
