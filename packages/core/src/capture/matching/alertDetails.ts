import type { Money } from '@safi/core/money';

import type { ParsedCapture } from '../captureFields';
import { isSameLast4 } from '../routing/walletIdentity';

export function hasOtherDigits(first: string | undefined, second: string | undefined): boolean {
  return first !== undefined && second !== undefined && !isSameLast4(first, second);
}

function isEqualMoney(first: Money | undefined, second: Money | undefined): boolean {
  return first !== undefined && first.amountMinor === second?.amountMinor && first.currency === second.currency;
}

export function canBeOnePayment({ parsed: first }: ParsedCapture, { parsed: second }: ParsedCapture): boolean {
  if (first.direction !== second.direction && !first.isDirectionUnsure && !second.isDirectionUnsure) return false;
  if (first.isHold !== second.isHold || hasOtherDigits(first.counterpartLast4, second.counterpartLast4)) return false;
  return isEqualMoney(first, second) || isEqualMoney(first.billed, second) || isEqualMoney(first, second.billed);
}
