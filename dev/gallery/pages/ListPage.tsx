import { BUILT_IN_CATEGORIES } from '@safi/core/reference';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  AmountText,
  CategoryAvatar,
  Chip,
  ChipRow,
  Columns,
  ItemRow,
  RowGroupItem,
  Screen,
  ScreenList,
  SectionHeader,
  showToast,
  StatTile,
  SwipeableRow,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { SampleTabs } from '../SampleTabs';
import { ignorePress, useSampleText } from '../useSampleText';

const LONG_ROW = { title: 'Carrefour Hypermarket City Centre Almaza Branch 204', amountMinor: -123_456_789_050 };

export function ListPage(): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatTransfer } = useFormatter();
  const selectText = useSampleText();
  const rows = BUILT_IN_CATEGORIES.map((category, index) => ({
    category,
    ...(index === 2 ? LONG_ROW : { title: formatName(category), amountMinor: (index + 1) * 14_025 }),
  }));

  return (
    <SampleTabs activeKey="activity">
      <Screen title={t('common.tabs.activity')} isScrollable={false}>
        <ChipRow isScrollable>
          <Chip label={selectText('This month', 'هذا الشهر')} isSelected onPress={ignorePress} />
          {[selectText('Wallet', 'المحفظة'), selectText('Category', 'الفئة'), selectText('Type', 'النوع')].map(
            (label) => (
              <Chip key={label} label={label} trailingIcon={ChevronDown} onPress={ignorePress} />
            ),
          )}
        </ChipRow>
        <ScreenList
          data={rows}
          onRefresh={ignorePress}
          ListHeaderComponent={
            <>
              <Columns>
                <StatTile
                  label={selectText('Money in', 'الوارد')}
                  value={<AmountText amountMinor={93_000_000_000} currency="EGP" size="medium" color="income" />}
                />
                <StatTile
                  label={selectText('Spent', 'المصروف')}
                  value={<AmountText amountMinor={742_050} currency="EGP" size="medium" />}
                />
              </Columns>
              <SectionHeader
                isListItem
                title={t('common.dates.today')}
                trailing={<AmountText amountMinor={18_500} currency="EGP" size="small" color="secondary" />}
              />
            </>
          }
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
              <SwipeableRow
                key={item.category.id}
                actions={[{ label: t('common.actions.delete'), icon: Trash, tint: 'red', onPress: ignorePress }]}
              >
                <ItemRow
                  testID={item.category.id}
                  leading={<CategoryAvatar category={item.category} hasCaptureBadge={index % 2 === 0} />}
                  title={item.title}
                  subtitle={formatTransfer('CIB', t('common.walletTypes.cash'))}
                  trailing={<AmountText amountMinor={item.amountMinor} currency="EGP" />}
                  onPress={() => showToast({ message: item.title })}
                />
              </SwipeableRow>
            </RowGroupItem>
          )}
        />
      </Screen>
    </SampleTabs>
  );
}
