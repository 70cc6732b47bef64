import { listUnknownWallets } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

/** Names the wallets that a total leaves out because their balance is unknown. Renders nothing without any. */
export function UnknownBalanceNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const names = listUnknownWallets(useAccountData()).map(({ name }) => name);
  if (names.length === 0) return null;
  return <Notice tint="amber" message={t('wallets.unknown.leftOut', { names: formatDetails(...names) })} />;
}
