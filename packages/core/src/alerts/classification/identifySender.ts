import { getCountry } from '../../countries';
import { findInstitution } from '../../institutions';
import type { AlertContext } from '../alert';
import { MESSAGING_PACKAGES } from '../vocabulary/messagingApps';

/** An `app` is an Android package that is neither in the directory nor a messenger. */
export type SenderKind = 'institution' | 'app' | 'person' | 'unknown' | 'missing';

export interface SenderIdentity {
  kind: SenderKind;
  institutionId: string | undefined;
  /** The currency of the institution's country, then that of the user's. */
  localCurrencies: string[];
  timeZone: string;
  userCountry: string;
}

const INTERNATIONAL_BANKS = /^(Revolut|Wise|N26|bunq)\b/;
const PHONE_NUMBER = /^\+?[\d ()-]{10,20}$/;
const ANDROID_PACKAGE = /^[a-z]{2,3}(\.\w+)+$/;

function classifyUnlistedSender(sender: string): SenderKind {
  if (sender === '') return 'missing';
  if (PHONE_NUMBER.test(sender) || MESSAGING_PACKAGES.has(sender)) return 'person';
  return ANDROID_PACKAGE.test(sender) ? 'app' : 'unknown';
}

export function identifySender(sender: string, context: AlertContext): SenderIdentity {
  const institution = findInstitution(sender, context.country);
  const userCountry = getCountry(context.country);
  // An app such as Revolut serves many countries, and in each writes the local currency.
  const isInternational =
    institution?.kind === 'paymentApp' ||
    institution?.kind === 'bnpl' ||
    INTERNATIONAL_BANKS.test(institution?.name ?? '');
  const institutionCountry = institution && !isInternational ? getCountry(institution.country) : undefined;
  return {
    kind: institution ? 'institution' : classifyUnlistedSender(sender),
    institutionId: institution?.id,
    localCurrencies: [institutionCountry?.currency, userCountry?.currency].filter((currency) => currency !== undefined),
    userCountry: context.country,
    timeZone: context.timeZone ?? userCountry?.timeZone ?? 'UTC',
  };
}
