import type { RestoreEntry, RestoreTopic } from '@safi/core/backup';
import { getCategory } from '@safi/core/reference';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plane from 'lucide-react-native/icons/plane';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { AmountText, CategoryAvatar, ItemRow, WALLET_ICONS } from '@/components';
import { useFormatTransactionTitle } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { Tint } from '@/theme';

const MAX_NAME_COUNT = 3;
const TOPIC_ICONS: Record<RestoreTopic, { icon: LucideIcon; tint: Tint }> = {
  balances: { icon: Scale, tint: 'blue' },
  categories: { icon: Tags, tint: 'rose' },
  budgets: { icon: ChartPie, tint: 'green' },
  recurring: { icon: Repeat, tint: 'purple' },
  plans: { icon: Target, tint: 'amber' },
  trips: { icon: Plane, tint: 'teal' },
  rates: { icon: ArrowLeftRight, tint: 'orange' },
  captures: { icon: MessageSquareText, tint: 'blue' },
  settings: { icon: Settings, tint: 'neutral' },
};
const NAMED_FIELDS = ['merchant', 'categoryId', 'localDate', 'walletId', 'note', 'receiptPath'] as const;

function TransactionEntryRow({
  entry: { transaction, previous },
}: {
  entry: Extract<RestoreEntry, { type: 'transaction' }>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatMoney } = useFormatter();
  const data = useAccountData();
  const formatTitle = useFormatTransactionTitle(data);
  const { amountMinor, currency, categoryId, direction, localDate } = transaction;

  function listDifferences(): string[] {
    if (!previous) return [];
    const differences = NAMED_FIELDS.filter((field) => previous[field] !== transaction[field]).map((field): string =>
      t(`backup.restore.fields.${field}`),
    );
    if (previous.amountMinor !== amountMinor || previous.currency !== currency)
      differences.unshift(
        t('backup.restore.insteadOf', { amount: formatMoney(previous.amountMinor, previous.currency) }),
      );
    return differences.length > 0 ? differences : [t('backup.restore.fields.details')];
  }

  return (
    <ItemRow
      leading={<CategoryAvatar category={getCategory(data, categoryId)} />}
      title={formatTitle(transaction)}
      subtitle={formatDetails(formatDay(localDate, 'short'), ...listDifferences())}
      trailing={
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          sign={direction === 'credit' ? 'always' : 'never'}
          hasCurrencyLabel={currency !== data.ledger.currency}
        />
      }
    />
  );
}

export function RestoreEntryRow({ entry }: { entry: RestoreEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDetails, formatLast4 } = useFormatter();
  if (entry.type === 'transaction') return <TransactionEntryRow entry={entry} />;
  if (entry.type === 'wallet') {
    const { wallet, mergedIntoName: name } = entry;
    const subtitle = formatDetails(...wallet.last4.map(formatLast4), name && t('backup.restore.mergedInto', { name }));
    return (
      <ItemRow
        {...WALLET_ICONS[wallet.type]}
        title={wallet.name}
        subtitle={subtitle || t('backup.restore.fields.walletId')}
      />
    );
  }
  return (
    <ItemRow
      {...TOPIC_ICONS[entry.topic]}
      title={t(`backup.restore.topics.${entry.topic}`)}
      subtitle={formatDetails(...entry.names.slice(0, MAX_NAME_COUNT)) || undefined}
      value={formatCount(entry.count)}
    />
  );
}
