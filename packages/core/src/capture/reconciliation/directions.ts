import type { BankText } from '@safi/core/ledger';
import type { AccountData, Direction, ParsedAlert, RecordChange } from '@safi/core/records';
import { getSenderKey } from '@safi/core/reference';

import { tokenizeAlert } from '../alerts/tokens/tokenizeAlert';
import { findAnswer, planAnswer, type AnswerKey } from '../answers/matchAnswers';
import { getOppositeDirection, isParsedCapture, type ParsedCapture } from '../captureFields';
import { listUnbilledTexts, type BalanceStep } from './balanceSteps';

/** Applying it twice restores the parser's reading. */
export function reverseDirection(capture: ParsedCapture): ParsedCapture {
  const { parsed } = capture;
  const direction = getOppositeDirection(parsed.direction);
  return { ...capture, parsed: { ...parsed, direction, isReversed: parsed.isReversed ? undefined : true } };
}

/** Drops what the parser concluded from a direction that a balance has reversed. */
export function omitMisreadFields(parsed: ParsedAlert): ParsedAlert {
  if (!parsed.isReversed) return parsed;
  const { type, direction, isCashDeposit } = parsed;
  const isCash = type === 'atm' || isCashDeposit === true;
  const fields = { ...parsed, isRefund: undefined, isCashDeposit: undefined, categoryId: undefined };
  if (type === 'transfer' || type === 'topup') return fields;
  if (direction === 'credit') return { ...fields, type: 'income', isCashDeposit: isCash || undefined };
  return { ...fields, type: isCash ? 'atm' : 'expense', isBareDebit: true };
}

function closesGapReversed(
  { capture: { parsed }, changeMinor = 0 }: BankText,
  { gapMinor, wallet }: BalanceStep,
): boolean {
  if (!parsed || parsed.isCardRepayment || parsed.isHold) return false;
  const feeMinor = parsed.fee?.currency === wallet.currency ? parsed.fee.amountMinor : 0;
  return gapMinor === -2 * (changeMinor + feeMinor);
}

/** Returns the text whose opposite direction closes the gap: the only unsure one, else the one that states the balance. */
export function findReversedCapture(step: BalanceStep): ParsedCapture | undefined {
  if (listUnbilledTexts(step).length > 0) return undefined;
  const texts = step.texts.filter((text) => closesGapReversed(text, step));
  const unsureTexts = texts.filter(({ capture: { parsed } }) => parsed?.isDirectionUnsure ?? parsed?.isReversed);
  const capture = (unsureTexts.length === 1 ? unsureTexts[0] : texts.find((text) => text === step.texts.at(-1)))
    ?.capture;
  return isParsedCapture(capture) ? capture : undefined;
}

/** A format is a sender's fixed words, without the name in them. */
function getFormatKey({ rawText, sender, parsed }: ParsedCapture, direction: Direction): AnswerKey {
  const isInField = (index: number): boolean => parsed.spans.some(({ start, end }) => index >= start && index < end);
  const words = tokenizeAlert(rawText).filter(({ kind, start }) => kind === 'word' && !isInField(start));
  return { kind: 'direction', subject: [getSenderKey(sender), direction, ...words.map(({ text }) => text)] };
}

/** Records that a balance showed the direction of `capture`. The second text of a format teaches it. */
export function planDirectionAnswer(data: AccountData, capture: ParsedCapture): RecordChange[] {
  const key = getFormatKey(capture, capture.parsed.direction);
  const answer = findAnswer(data, key);
  if (answer?.verdict === 'same' || answer?.targetId === capture.id) return [];
  return [
    planAnswer(key, { verdict: answer ? 'same' : 'ask', targetId: capture.id, label: capture.sender || undefined }),
  ];
}

/** Returns the direction that balances taught for the format of `capture`, unless they showed both directions. */
export function findTaughtDirection(data: AccountData, capture: ParsedCapture): Direction | undefined {
  if (!hasDirectionAnswers(data, capture)) return undefined;
  const [debit, credit] = [
    findAnswer(data, getFormatKey(capture, 'debit')),
    findAnswer(data, getFormatKey(capture, 'credit')),
  ];
  if (debit?.verdict === 'same' && !credit) return 'debit';
  return credit?.verdict === 'same' && !debit ? 'credit' : undefined;
}

function hasDirectionAnswers({ matchAnswers }: AccountData, { sender }: ParsedCapture): boolean {
  return matchAnswers.some(({ kind, label = '' }) => kind === 'direction' && label === sender);
}

/** True when a balance once showed the opposite direction for the format of `capture`. */
export function contradictsFormat(data: AccountData, capture: ParsedCapture): boolean {
  if (!hasDirectionAnswers(data, capture)) return false;
  return findAnswer(data, getFormatKey(capture, getOppositeDirection(capture.parsed.direction))) !== undefined;
}
