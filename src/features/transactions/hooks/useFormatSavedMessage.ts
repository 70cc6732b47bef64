import { findRule } from '@safi/core/plans';
import type { RecordChange } from '@safi/core/records';

import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

/**
 * Returns a function that appends to `message` the recurring rule that a new entry in `changes` pays.
 * That entry replaces the rule's posting, so the totals may not rise.
 */
export function useFormatSavedMessage(): (message: string, changes: readonly RecordChange[]) => string {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const data = useAccountData();

  return (message, changes) => {
    const link = changes
      .map(({ collection, record }) => (collection === 'transactions' ? record.link : undefined))
      .find((candidate) => candidate?.kind === 'rule');
    const rule = findRule(data, link?.id);
    return rule ? formatDetails(message, t('recurring.link.linked', { name: rule.name })) : message;
  };
}
