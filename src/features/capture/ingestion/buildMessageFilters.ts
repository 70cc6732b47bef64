import { buildBannerRule, listConfirmedSenders, listFinancialKeywords } from '@safi/core/capture';
import { createLazyGetter } from '@safi/core/primitives';
import type { SenderDecision, Wallet } from '@safi/core/records';
import { getSenderKey, listInstitutions } from '@safi/core/reference';

import type { CaptureSettings, MessageFilter } from '@/services/bankCapture';
import type { DevicePlatform } from '@/services/deviceInfo';
import type { CaptureChoices } from './captureChoices';

interface FilterInput {
  platform: DevicePlatform;
  country: string;
  wallets: readonly Pick<Wallet, 'senderPatterns' | 'institutionId'>[];
  senderDecisions?: readonly SenderDecision[];
  choices: Pick<CaptureChoices, 'smsEnabledAt' | 'packageNames'>;
}

// These admit a bank that the directory lacks. Neither matches a phone number or an email address.
const SHORT_CODE_PATTERN = '^[0-9]{3,6}$';
const ALPHANUMERIC_SENDER_PATTERN = '^[0-9]*\\p{L}[^@]*$';

const getTextRules = createLazyGetter(() => ({
  keywords: listFinancialKeywords(),
  bannerRule: buildBannerRule(),
}));

function buildFilter(senders: string[], senderPatterns: string[] = []): MessageFilter {
  return { senders, senderPatterns, ...getTextRules() };
}

function listBankSenders({ country, wallets, senderDecisions = [] }: FilterInput): string[] {
  const walletInstitutionIds = new Set(wallets.map(({ institutionId }) => institutionId));
  const directorySenders = listInstitutions()
    .filter((institution) => institution.country === country || walletInstitutionIds.has(institution.id))
    .flatMap(({ senderIds, name, shortName }) => [...senderIds, name, shortName]);
  const confirmedSenders = listConfirmedSenders(wallets, senderDecisions);
  return [...new Set([...directorySenders, ...confirmedSenders].map(getSenderKey))].filter(Boolean);
}

export function buildMessageFilters(input: FilterInput): Pick<CaptureSettings, 'smsFilter' | 'notificationFilter'> {
  const senderPatterns = [SHORT_CODE_PATTERN, ALPHANUMERIC_SENDER_PATTERN];
  if (input.platform === 'ios') {
    // An automation may pass no sender.
    const filter = buildFilter(['', ...listBankSenders(input)], senderPatterns);
    return { smsFilter: filter, notificationFilter: filter };
  }
  const { smsEnabledAt, packageNames } = input.choices;
  return {
    smsFilter: smsEnabledAt === undefined ? buildFilter([]) : buildFilter(listBankSenders(input), senderPatterns),
    notificationFilter: buildFilter(packageNames.map(getSenderKey)),
  };
}
