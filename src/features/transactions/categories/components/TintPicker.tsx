import { tintSchema, type Tint } from '@safi/core/records';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame, Icon, joinClasses, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { useTheme, useWindowMetrics } from '@/theme';

/** In a narrower window, each of eight columns is under the minimum touch target. */
const MIN_SINGLE_ROW_WIDTH = 388;

export function TintPicker({ value, onChange }: { value: Tint; onChange: (tint: Tint) => void }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const isSingleRow = useWindowMetrics().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <FieldFrame label={t('categories.tint')}>
      <View role="radiogroup" accessibilityLabel={t('categories.tint')} className="flex-row flex-wrap">
        {tintSchema.options.map((tint) => (
          <Touchable
            key={tint}
            role="radio"
            aria-checked={tint === value}
            accessibilityLabel={t(`categories.tints.${tint}`)}
            className={joinClasses('h-11 items-center justify-center', isSingleRow ? 'w-[12.5%]' : 'w-1/4')}
            onPress={() => onChange(tint)}
          >
            <View
              className={joinClasses('h-9 items-center justify-center rounded-full', isSingleRow ? 'w-9' : 'w-[88%]')}
              style={{ backgroundColor: tints[tint].fill }}
            >
              {tint === value && <Icon icon={Check} size={18} color="card" strokeWidth={3} />}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
