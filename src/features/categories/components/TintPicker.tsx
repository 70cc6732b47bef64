import { tintSchema, type Tint } from '@safi/core/records';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame, Icon, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../theme';

export function TintPicker({ value, onChange }: { value: Tint; onChange: (tint: Tint) => void }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <FieldFrame label={t('categories.tint')}>
      <View role="radiogroup" accessibilityLabel={t('categories.tint')} className="flex-row flex-wrap">
        {tintSchema.options.map((tint) => (
          <Touchable
            key={tint}
            role="radio"
            aria-checked={tint === value}
            accessibilityLabel={t(`categories.tints.${tint}`)}
            className="h-11 w-[12.5%] min-w-11 items-center justify-center"
            onPress={() => onChange(tint)}
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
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
