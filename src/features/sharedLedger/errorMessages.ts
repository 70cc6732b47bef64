import { ApiError, type ApiErrorCode } from '@safi/core/api';

import type { PlainTranslationKey } from '@/i18n';

const MESSAGE_KEYS: Partial<Record<ApiErrorCode, PlainTranslationKey>> = {
  inviteExpired: 'sharedLedger.errors.inviteExpired',
  inviteInvalid: 'sharedLedger.errors.inviteInvalid',
  ledgerFull: 'sharedLedger.errors.ledgerFull',
  ledgerNotFound: 'sharedLedger.errors.ledgerNotFound',
  network: 'sharedLedger.errors.network',
  ownerProRequired: 'sharedLedger.errors.ownerProRequired',
  proRequired: 'sharedLedger.errors.proRequired',
  rateLimited: 'sharedLedger.errors.rateLimited',
  tooManyLedgers: 'sharedLedger.errors.tooManyLedgers',
  unauthenticated: 'account.signInAgain.required',
};

export function getErrorMessageKey(error: unknown): PlainTranslationKey {
  return (error instanceof ApiError && MESSAGE_KEYS[error.code]) || 'common.errors.actionFailed';
}
