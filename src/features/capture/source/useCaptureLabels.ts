import { findMerchantRule } from '@safi/core/capture';
import { isPhoneNumber } from '@safi/core/language';
import type { Capture, Draft } from '@safi/core/records';
import { findInstitution, getCategory } from '@safi/core/reference';

import { useFormatter, useTranslation } from '@/i18n';
import { isolateNumber } from '@/i18n/bidi';
import { usePersonalAccountData } from '@/storage';

interface CaptureLabels {
  /** Returns the bank's name for a known sender id or Android package, and otherwise `sender`. */
  formatSender: (sender: string) => string;
  /** Returns the channel, sender and time, such as "Bank text · CIB · today at 09:12". */
  formatOrigin: (capture: Draft<Capture>) => string;
  formatTitle: (capture: Draft<Capture>) => string;
}

export function useCaptureLabels(): CaptureLabels {
  const { t, language } = useTranslation();
  const { formatDetails, formatInstant, formatName } = useFormatter();
  const data = usePersonalAccountData();

  function formatSender(sender: string): string {
    const bankName = findInstitution(sender, data.profile.country)?.shortName;
    return bankName ?? (isPhoneNumber(sender) ? isolateNumber(sender, language) : sender);
  }

  function formatOrigin({ channel, sender, receivedAt }: Draft<Capture>): string {
    const channelLabel = t(`transactions.detail.sources.${channel}`);
    return channel === 'import'
      ? channelLabel
      : formatDetails(channelLabel, formatSender(sender), formatInstant(receivedAt));
  }

  function formatTitle({ parsed, sender }: Draft<Capture>): string {
    if (!parsed) return formatSender(sender) || t('inbox.bankText');
    const name = findMerchantRule(data, parsed.merchant)?.displayName ?? parsed.merchant;
    if (name === undefined && parsed.categoryId === 'salary') return formatName(getCategory(data, 'salary'));
    if (name === undefined || parsed.type === 'atm') return t(`inbox.types.${parsed.type}`);
    if (parsed.type !== 'transfer') return name;
    return t(parsed.direction === 'debit' ? 'inbox.card.transferTo' : 'inbox.card.transferFrom', { name });
  }

  return { formatSender, formatOrigin, formatTitle };
}
