import { isAssetWallet, type MovementKind } from '@safi/core/ledger';
import { listCategories } from '@safi/core/reference';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { ChipRow, useCategoryOptions, useWalletOptions, type PickerOption } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { FilterControl } from '../../hooks/useTransactionFilter';
import { DateFilterChip } from './DateFilterChip';
import { FilterChip } from './FilterChip';

/** Pickers hide archived records, but these still have transactions to filter by. They come last. */
function includeArchived<Value extends { archived?: boolean }>(records: readonly Value[]): Value[] {
  const archivedRecords = records.filter(({ archived }) => archived).map((record) => ({ ...record, archived: false }));
  return [...records.filter(({ archived }) => !archived), ...archivedRecords];
}

export function FilterBar(filterControl: FilterControl): ReactNode {
  const { filter, updateFilter } = filterControl;
  const { t } = useTranslation();
  const data = useAccountData();
  const walletOptions = useWalletOptions(includeArchived(data.wallets.filter((wallet) => !isAssetWallet(wallet))));
  const categoryOptions = useCategoryOptions(includeArchived(listCategories(data)));
  const kindOptions: PickerOption<MovementKind>[] = [
    { value: 'spending', label: t('transactions.filters.kinds.spending'), icon: ArrowUpRight, tint: 'orange' },
    { value: 'income', label: t('transactions.filters.kinds.income'), icon: ArrowDownLeft, tint: 'green' },
    { value: 'refund', label: t('transactions.filters.kinds.refund'), icon: Undo2, tint: 'teal' },
    {
      value: 'neutral',
      label: t('transactions.filters.kinds.neutral'),
      description: t('transactions.filters.neutralDescription'),
      icon: ArrowLeftRight,
      tint: 'blue',
    },
  ];

  return (
    <ChipRow isScrollable>
      <DateFilterChip {...filterControl} />
      <FilterChip
        label={t('transactions.filters.wallet')}
        allLabel={t('transactions.filters.allWallets')}
        options={walletOptions}
        value={filter.walletId}
        onChange={(walletId) => updateFilter({ walletId })}
      />
      <FilterChip
        label={t('transactions.filters.category')}
        allLabel={t('transactions.filters.allCategories')}
        options={categoryOptions}
        value={filter.categoryId}
        onChange={(categoryId) => updateFilter({ categoryId })}
      />
      <FilterChip
        label={t('transactions.filters.type')}
        allLabel={t('transactions.filters.allTypes')}
        options={kindOptions}
        value={filter.kind}
        onChange={(kind) => updateFilter({ kind })}
      />
    </ChipRow>
  );
}
