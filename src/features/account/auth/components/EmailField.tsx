import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField } from '@/components';
import { useTranslation } from '@/i18n';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof TextField<Values, Output>>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS offers and saves a password only beside a field of this type.
      textContentType="username"
      autoCorrect={false}
      {...props}
    />
  );
}
