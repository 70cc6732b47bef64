import type { Wallet } from '@safi/core/records';
import { getCurrencyLabel, type CategoryDefinition } from '@safi/core/reference';

import { useFormatter, useTranslation } from '@/i18n';
import { resolveCategoryIcon } from '../icons/categoryIcons';
import { WALLET_ICONS } from '../icons/walletIcons';
import type { PickerOption } from './pickerOptions';

/** The last day that every month has. */
const MAX_MONTH_START_DAY = 28;

/** Offers the unarchived `categories`, and `currentId` even when it is archived. */
export function useCategoryOptions(categories: readonly CategoryDefinition[], currentId?: string): PickerOption[] {
  const { formatName } = useFormatter();
  return categories
    .filter((category) => !category.archived || category.id === currentId)
    .map((category) => ({
      value: category.id,
      label: formatName(category),
      icon: resolveCategoryIcon(category.icon),
      tint: category.tint,
      keywords: [category.name, category.nameAr].join(),
    }));
}

/** Offers the unarchived `wallets`, and `currentId` even when it is archived. */
export function useWalletOptions(wallets: readonly Wallet[], currentId?: string): PickerOption[] {
  const { t, language } = useTranslation();
  const { formatDetails, formatLast4 } = useFormatter();
  return wallets
    .filter((wallet) => !wallet.archived || wallet.id === currentId)
    .map(({ id, name, type, currency, last4 }) => ({
      value: id,
      label: name,
      description: formatDetails(
        t(`common.walletTypes.${type}`),
        last4[0] && formatLast4(last4[0]),
        getCurrencyLabel(currency, language),
      ),
      ...WALLET_ICONS[type],
    }));
}

export function useMonthStartDayOptions(): PickerOption<number>[] {
  const { t } = useTranslation();
  return Array.from({ length: MAX_MONTH_START_DAY }, (_, index) => ({
    value: index + 1,
    label: t('common.fields.monthStartDay', { day: index + 1 }),
    description: index === 0 ? t('common.fields.calendarMonth') : undefined,
  }));
}
