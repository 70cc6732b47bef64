import { MAX_NAME_LENGTH } from '@safi/core/records';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField } from '@/components';
import type { FieldBinding } from '@/components/forms/useField';
import { useTranslation } from '@/i18n';

export function DisplayNameField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      label={t('sharedLedger.fields.displayName')}
      hint={t('sharedLedger.fields.displayNameHint')}
      autoCapitalize="words"
      autoComplete="given-name"
      maxLength={MAX_NAME_LENGTH}
    />
  );
}
