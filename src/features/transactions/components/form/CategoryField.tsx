import type { AccountData } from '@safi/core/records';
import { getCategory, type CategoryDefinition } from '@safi/core/reference';
import { getEntryCategoryKind, listFrequentCategories } from '@safi/core/transactions';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  CategoryAvatar,
  FieldFrame,
  IconCircle,
  joinClasses,
  PickerSheet,
  Text,
  Touchable,
  useIsStacked,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useCategoryKindOptions } from '../../hooks/useCategoryKindOptions';
import type { TransactionForm } from '../../hooks/useTransactionForm';

const ROW_COUNT = 2;
const TILE_CLASSES = 'items-center gap-1 rounded-inset border-2 pb-1 pt-1.5';

/** Returns the most columns in which the longest built-in name fits. */
function useColumnCount(): number {
  const isNarrow = useIsStacked(385);
  const isCompactLayout = useIsStacked(300);
  if (isCompactLayout) return 2;
  return isNarrow ? 3 : 4;
}

/** `selected` replaces the last tile when it is not among the most frequent. */
function listTiles(
  frequentCategories: CategoryDefinition[],
  selected: CategoryDefinition,
  tileCount: number,
): CategoryDefinition[] {
  const tiles = frequentCategories.slice(0, tileCount);
  return tiles.some(({ id }) => id === selected.id) ? tiles : [...tiles.slice(0, tileCount - 1), selected];
}

interface CategoryFieldProps {
  form: TransactionForm;
  data: AccountData;
  hint?: string;
}

/** The most used categories are one tap away, and the rest are in a searchable sheet. */
export function CategoryField({ form, data, hint }: CategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [entryKind, categoryId] = useWatch({ control: form.control, name: ['kind', 'categoryId'] });
  const kind = getEntryCategoryKind(entryKind);
  const options = useCategoryKindOptions(data, [kind], categoryId);
  const frequentCategories = useMemo(() => listFrequentCategories(data, kind), [data, kind]);
  const columnCount = useColumnCount();
  // The last cell is the "More" tile.
  const tileCount = columnCount * ROW_COUNT - 1;
  const tileStyle = { width: `${Math.floor(100 / columnCount)}%` } as const;
  const label = t('transactions.form.category');

  function selectCategory(id: string): void {
    form.setValue('categoryId', id, { shouldDirty: true });
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <View role="radiogroup" className="flex-row flex-wrap rounded-card border border-outline bg-card p-1.5">
        {listTiles(frequentCategories, getCategory(data, categoryId), tileCount).map((category) => {
          const isSelected = category.id === categoryId;
          return (
            <Touchable
              key={category.id}
              role="radio"
              aria-checked={isSelected}
              className={joinClasses(TILE_CLASSES, isSelected ? 'border-primary' : 'border-card')}
              style={tileStyle}
              onPress={() => selectCategory(category.id)}
            >
              <CategoryAvatar category={category} />
              <Text variant="micro" color={isSelected ? 'link' : 'foreground'} align="center" numberOfLines={1}>
                {formatName(category)}
              </Text>
            </Touchable>
          );
        })}
        {frequentCategories.length >= tileCount && (
          <Touchable
            className={joinClasses(TILE_CLASSES, 'border-card')}
            style={tileStyle}
            onPress={() => setIsPickerOpen(true)}
          >
            <IconCircle icon={Ellipsis} />
            <Text variant="micro" color="foreground" align="center" numberOfLines={1}>
              {t('transactions.form.moreCategories')}
            </Text>
          </Touchable>
        )}
      </View>
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        options={options}
        value={categoryId}
        onSelect={selectCategory}
      />
    </FieldFrame>
  );
}
