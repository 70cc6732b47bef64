import { getCurrencyLabel } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTranslation } from '@/i18n';
import { LEFT_TO_RIGHT_ISOLATE, POP_ISOLATE } from '@/i18n/bidi';
import { formatSignedDigits, HIDDEN_AMOUNT, NO_BREAK_SPACE, type AmountFormat } from '@/i18n/numberFormatter';
import { usePreferences } from '@/preferences';
import { FONT_FAMILIES, getFontFamily, useTheme, useWindowMetrics, type ColorRole } from '@/theme';
import { useIsStacked } from '../layout/useIsStacked';
import { useAnimatedNumber } from '../motion/useAnimatedNumber';
import { useFixedFontScale, useMaxFontScale } from './fontScale';
import { fitMoneyFontSizes, type MoneySize } from './moneySizes';
import { ARABIC_LINE_HEIGHT_RATIO, Text, type TextProps } from './Text';

const LINE_HEIGHT_RATIO = 1.3;

export interface AmountTextProps extends AmountFormat, Pick<TextProps, 'align' | 'className' | 'testID'> {
  amountMinor: number;
  currency: string;
  size?: MoneySize;
  color?: ColorRole;
  hasCurrencyLabel?: boolean;
  /** Counts up on mount and after each change. */
  isAnimated?: boolean;
}

export function AmountText({
  amountMinor,
  currency,
  size = 'body',
  fraction: fractionFormat = 'always',
  sign,
  hasCurrencyLabel = false,
  isAnimated = false,
  ...textProps
}: AmountTextProps): ReactNode {
  const { t, language } = useTranslation();
  const { direction, isRtl } = useTheme();
  const { width: windowWidth } = useWindowMetrics();
  const isStacked = useIsStacked();
  const isHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  const displayedMinor = Math.round(useAnimatedNumber(amountMinor, isAnimated));

  const formatDigits = (minorUnits: number): string =>
    isHidden ? HIDDEN_AMOUNT : formatSignedDigits(minorUnits, currency, { fraction: fractionFormat, sign });
  const finalDigits = formatDigits(amountMinor);
  const [finalWhole = '', finalFraction = ''] = finalDigits.split(/(?=\.)/);
  const [whole, fraction] = formatDigits(displayedMinor).split(/(?=\.)/);

  const currencyLabel = getCurrencyLabel(currency, language);
  const label = hasCurrencyLabel ? currencyLabel : '';
  const labelGap = hasCurrencyLabel && NO_BREAK_SPACE;
  const parts = { whole: finalWhole, fraction: finalFraction, label };
  const fontSizes = fitMoneyFontSizes(parts, size, { windowWidth, isStacked });
  const maxFontScale = Math.min(fontSizes.maxFontScale, useMaxFontScale(fontSizes.whole));
  const runScale = useFixedFontScale(maxFontScale) ?? 1;
  const labelLineHeight = isRtl && hasCurrencyLabel ? fontSizes.label * ARABIC_LINE_HEIGHT_RATIO : 0;
  const labelRun = hasCurrencyLabel && (
    <NativeText style={{ fontSize: fontSizes.label * runScale, fontFamily: getFontFamily(direction, 'regular') }}>
      {label}
    </NativeText>
  );

  return (
    <Text
      accessibilityLabel={isHidden ? t('common.states.amountHidden') : `${finalDigits} ${currencyLabel}`}
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={1}
      style={{
        fontFamily: FONT_FAMILIES.latin[size === 'small' ? 'regular' : 'semibold'],
        fontSize: fontSizes.whole,
        fontVariant: ['tabular-nums'],
        lineHeight: Math.ceil(Math.max(fontSizes.whole * LINE_HEIGHT_RATIO, labelLineHeight)),
      }}
      {...textProps}
    >
      {!isRtl && labelRun}
      {isRtl ? LEFT_TO_RIGHT_ISOLATE : labelGap}
      {whole}
      {finalFraction !== '' && (
        <NativeText style={{ fontSize: fontSizes.fraction * runScale, fontFamily: FONT_FAMILIES.latin.regular }}>
          {fraction}
        </NativeText>
      )}
      {isRtl && POP_ISOLATE}
      {isRtl && labelGap}
      {isRtl && labelRun}
    </Text>
  );
}
