import { isPhoneNumber } from '@safi/core/language';
import { findInstitution, getCountry, getSenderKey, type InstitutionKind } from '@safi/core/reference';

import type { Alert, AlertContext } from '../alert';
import { INSTITUTION_WORD, INTERNATIONAL_BANKS } from '../vocabulary/functionWords';
import { MESSAGING_PACKAGES } from '../vocabulary/messagingApps';

/**
 * - `app`: an Android package that is neither in the directory nor a messenger.
 * - `person`: a phone number, an email address or a messenger.
 * - `contactName`: an SMS sender that is written like a name. An iPhone automation passes one in place of the number.
 * - `missingInSms`: an automation that passes no sender forwards personal messages too.
 * - `missing`: the user shared the text, or chose the app that it came from.
 */
export type SenderKind = 'institution' | 'app' | 'person' | 'contactName' | 'unknown' | 'missingInSms' | 'missing';

export interface SenderIdentity {
  kind: SenderKind;
  institutionId?: string;
  institutionKind?: InstitutionKind;
  /** The currency of the institution's country, then that of the user's. */
  localCurrencies: string[];
  timeZone: string;
  userCountry: string;
  /** The institution's country, or else the user's. */
  bankCountry: string;
}

const EMAIL_ADDRESS = /\S@\S/;
const ANDROID_PACKAGE = /^[a-z]{2,3}(\.\w+)+$/;
/** Matches "19777", "NXB" and "NewPay". */
const SENDER_ID_SPELLING = /^\d+$|[A-Za-z][A-Z]/;

function isContactName(sender: string, { country, walletSenders = [] }: AlertContext): boolean {
  if (SENDER_ID_SPELLING.test(sender) || INSTITUTION_WORD.test(sender)) return false;
  // A bank often signs with its name alone: "Boubyan" for Boubyan Bank.
  if (findInstitution(`${sender} Bank`, country) ?? findInstitution(`Bank ${sender}`, country)) return false;
  return !walletSenders.map(getSenderKey).includes(getSenderKey(sender));
}

function classifyUnlistedSender({ sender, channel }: Alert, context: AlertContext): SenderKind {
  if (sender === '') return channel === 'sms' ? 'missingInSms' : 'missing';
  if (isPhoneNumber(sender) || EMAIL_ADDRESS.test(sender) || MESSAGING_PACKAGES.has(sender)) return 'person';
  if (ANDROID_PACKAGE.test(sender)) return 'app';
  return channel === 'sms' && isContactName(sender, context) ? 'contactName' : 'unknown';
}

export function identifySender(alert: Alert, context: AlertContext): SenderIdentity {
  const institution = findInstitution(alert.sender, context.country);
  const userCountry = getCountry(context.country);
  // An app such as Revolut serves many countries, and in each writes the local currency.
  const isInternational =
    institution?.kind === 'paymentApp' ||
    institution?.kind === 'bnpl' ||
    INTERNATIONAL_BANKS.test(institution?.name ?? '');
  const institutionCountry = institution && !isInternational ? getCountry(institution.country) : undefined;
  return {
    kind: institution ? 'institution' : classifyUnlistedSender(alert, context),
    institutionId: institution?.id,
    institutionKind: institution?.kind,
    localCurrencies: [institutionCountry?.currency, userCountry?.currency].filter((currency) => currency !== undefined),
    userCountry: context.country,
    bankCountry: institutionCountry?.code ?? context.country,
    timeZone: context.timeZone ?? userCountry?.timeZone ?? 'UTC',
  };
}
