import { changeDraftText } from '@safi/core/quickAdd';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { updateDraft } from '../quickAddStore';

const EXAMPLE_NAMES = ['date', 'wallet', 'income'] as const;

export function Examples(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Text variant="caption">{t('quickAdd.hint')}</Text>
      <ChipRow isScrollable>
        {EXAMPLE_NAMES.map((name) => t(`quickAdd.examples.${name}`)).map((text) => (
          <Chip key={text} label={text} onPress={() => updateDraft((draft) => changeDraftText(draft, text))} />
        ))}
      </ChipRow>
    </View>
  );
}
