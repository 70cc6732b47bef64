import type { MerchantSpending, Ranked } from '@safi/core/insights';
import type { CategoryAmount } from '@safi/core/ledger';
import { getCategory } from '@safi/core/reference';
import type { TransactionFilter } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, CategoryAvatar, ItemRow, ProgressBar } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

interface RankRowProps<Entry> {
  entry: Ranked<Entry>;
  /** The filter that the ranking was computed with. */
  filter: TransactionFilter;
}

function RankRow({
  entry,
  filter,
  title,
  subtitle,
}: RankRowProps<CategoryAmount> & { title: string; subtitle?: string }): ReactNode {
  const navigation = useAppNavigation();
  const data = useAccountData();
  const category = getCategory(data, entry.categoryId);
  return (
    <ItemRow
      leading={<CategoryAvatar category={category} />}
      title={title}
      subtitle={subtitle}
      trailing={<AmountText amountMinor={entry.amountMinor} currency={data.ledger.currency} />}
      onPress={() => navigation.navigate('TransactionList', { ...filter, title })}
    >
      <View aria-hidden>
        <ProgressBar ratio={entry.ratio} tint={category.tint} accessibilityLabel={title} />
      </View>
    </ItemRow>
  );
}

export function CategoryRankRow({ entry, filter }: RankRowProps<CategoryAmount>): ReactNode {
  const { formatName } = useFormatter();
  const { categoryId } = entry;
  const title = formatName(getCategory(useAccountData(), categoryId));
  return <RankRow entry={entry} filter={{ ...filter, categoryId }} title={title} />;
}

export function MerchantRankRow({ entry, filter }: RankRowProps<MerchantSpending>): ReactNode {
  const { t } = useTranslation();
  return (
    <RankRow
      entry={entry}
      filter={{ ...filter, merchantKeys: entry.merchantKeys }}
      title={entry.name}
      subtitle={t('insights.merchants.paymentCount', { count: entry.paymentCount })}
    />
  );
}
