import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AmountText, Chip, HighlightedText, IconCircle, ItemRow, Logo, Text, useIsStacked } from '@/components';
import { useTranslation } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useSavePreferences } from '@/preferences';
import { SHADOWS } from '@/theme';

/** Equals the `auth.example.amount` message. */
const EXAMPLE_AMOUNT = { amountMinor: 14_000, currency: 'EGP' };
const MAX_HEADLINE_FONT_SCALE = 1.3;
/** In a shorter window, the illustration would push the link to sign-up out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 760;

/** A bank text and the transaction that it becomes. */
function CaptureIllustration(): ReactNode {
  const { t } = useTranslation();
  const merchant = t('auth.example.merchant');
  const amount = t('auth.example.amount');
  const text = t('auth.example.text', { amount, merchant });
  const spans = [amount, merchant].map((part) => ({
    start: text.indexOf(part),
    end: text.indexOf(part) + part.length,
  }));

  return (
    <View aria-hidden>
      <HighlightedText text={text} spans={spans} surface="tonal" className="me-[22%] pb-6" />
      <View
        className="-mt-3.5 ms-[17%] rounded-card border border-border bg-card"
        style={{ boxShadow: SHADOWS.raised }}
      >
        <ItemRow
          title={t('auth.example.title')}
          subtitle={t('auth.example.category')}
          leading={<IconCircle icon={CarTaxiFront} tint="orange" hasCaptureBadge />}
          trailing={<AmountText {...EXAMPLE_AMOUNT} hasCurrencyLabel={false} />}
        />
      </View>
    </View>
  );
}

export function SignInHero(): ReactNode {
  const { t, language } = useTranslation();
  const savePreferences = useSavePreferences();
  const { height } = useWindowDimensions();
  const hasIllustration = !useIsStacked() && height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const otherLanguage = language === 'en' ? 'ar' : 'en';
  return (
    <View className="gap-4 pb-2 pt-3">
      <View className="flex-row items-center justify-between">
        <Logo size={52} />
        <Chip
          icon={Languages}
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => savePreferences({ language: otherLanguage })}
        />
      </View>
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
        {t('auth.headline')}
      </Text>
      {hasIllustration && <CaptureIllustration />}
    </View>
  );
}
