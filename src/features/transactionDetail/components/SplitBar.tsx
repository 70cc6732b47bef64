import type { CategoryAmount } from '@safi/core/ledger';
import { getCategory } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccountData } from '@/storage';
import { useTheme } from '@/theme';

/** Decorative: the rows beside it state each part. */
export function SplitBar({ parts }: { parts: readonly CategoryAmount[] }): ReactNode {
  const { tints } = useTheme();
  const data = useAccountData();
  return (
    <View aria-hidden className="h-2.5 flex-row gap-[3px]">
      {parts
        .filter(({ amountMinor }) => amountMinor > 0)
        .map(({ categoryId, amountMinor }) => (
          <View
            key={categoryId}
            className="min-w-2.5 basis-0 rounded-full"
            style={{ flexGrow: amountMinor, backgroundColor: tints[getCategory(data, categoryId).tint].fill }}
          />
        ))}
    </View>
  );
}
