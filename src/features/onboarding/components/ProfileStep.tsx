import { MAX_NAME_LENGTH } from '@safi/core/records';
import { getCountry, getLocalizedCurrencyName } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  FieldFrame,
  GradientCard,
  SegmentedControl,
  SelectField,
  Text,
  TextField,
  useCountryOptions,
  useCurrencyOptions,
} from '@/components';
import { SignOutLink, useSignOut } from '@/features/account';
import { useFormatter, useTranslation } from '@/i18n';
import { LANGUAGE_OPTIONS } from '@/i18n/languageNames';
import { useSavePreferences } from '@/preferences';
import type { ProfileForm } from '../hooks/useOnboardingForms';
import { StepScreen } from './StepScreen';

function WelcomeCard({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  const { t, language } = useTranslation();
  const { formatDetails, formatName } = useFormatter();
  const [displayName, countryCode, currency] = useWatch({ control, name: ['displayName', 'country', 'currency'] });
  const name = displayName.trim();
  const country = getCountry(countryCode);

  return (
    <GradientCard className="min-h-32 justify-end gap-0.5">
      <Text variant="title" color="onPrimary" numberOfLines={2}>
        {name ? t('onboarding.profile.namedWelcome', { name }) : t('onboarding.profile.welcome')}
      </Text>
      <Text variant="callout" color="onPrimary">
        {formatDetails(country && formatName(country), currency && getLocalizedCurrencyName(currency, language))}
      </Text>
    </GradientCard>
  );
}

function LanguageField(): ReactNode {
  const { t, language } = useTranslation();
  const savePreferences = useSavePreferences();
  const label = t('onboarding.profile.language');
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => savePreferences({ language: value })}
      />
    </FieldFrame>
  );
}

export function ProfileStep({ form, onNext }: { form: ProfileForm; onNext: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const signOut = useSignOut();
  const country = useWatch({ control, name: 'country' });
  const countryOptions = useCountryOptions(country);
  const currencyOptions = useCurrencyOptions(getCountry(country)?.currency);

  function selectCurrencyOfCountry(countryCode: string): void {
    form.setValue('currency', getCountry(countryCode)?.currency ?? '', { shouldValidate: true });
  }

  return (
    <StepScreen
      step="profile"
      footer={<Button label={t('common.actions.continue')} onPress={form.handleSubmit(onNext)} />}
    >
      <WelcomeCard control={control} />
      <TextField
        control={control}
        name="displayName"
        label={t('onboarding.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
      />
      <LanguageField />
      <SelectField
        control={control}
        name="country"
        label={t('onboarding.profile.country')}
        options={countryOptions}
        onSelect={selectCurrencyOfCountry}
      />
      <SelectField
        control={control}
        name="currency"
        label={t('onboarding.profile.currency')}
        hint={t('onboarding.profile.currencyHint')}
        options={currencyOptions}
      />
      <SignOutLink onPress={signOut} />
    </StepScreen>
  );
}
