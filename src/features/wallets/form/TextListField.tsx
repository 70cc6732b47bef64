import { MAX_WALLET_IDENTIFIER_COUNT } from '@safi/core/records';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { FieldFrame, IconButton, Input } from '@/components';
import { useField } from '@/components/forms/useField';
import { useTranslation } from '@/i18n';
import type { WalletForm, WalletFormOutput, WalletFormValues } from './walletFormSchema';

interface TextListFieldProps extends Pick<TextInputProps, 'inputMode' | 'maxLength'> {
  control: WalletForm['control'];
  name: 'last4' | 'senderPatterns';
  label: string;
  hint: string;
}

/** An optional list of short texts, with one input for each. */
export function TextListField({ control, name, label, hint, ...inputProps }: TextListFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error, registerInput } = useField<string[], WalletFormValues, WalletFormOutput>({
    control,
    name,
  });
  const entries = value?.length ? value : [''];
  const canAddEntry = !entries.includes('') && entries.length < MAX_WALLET_IDENTIFIER_COUNT;
  const addAction = { label: t('wallets.form.addAnother'), onPress: () => setValue([...entries, '']) };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isOptional={!canAddEntry}
      labelAction={canAddEntry ? addAction : undefined}
    >
      {entries.map((entry, index) => {
        const entryLabel = index === 0 ? label : `${label} (${index + 1})`;
        return (
          <Input
            key={index}
            ref={index === 0 ? registerInput : undefined}
            accessibilityLabel={entryLabel}
            autoCapitalize="none"
            autoCorrect={false}
            value={entry}
            hasError={error !== undefined}
            onChangeText={(text) => setValue(entries.map((other, otherIndex) => (otherIndex === index ? text : other)))}
            trailing={
              entries.length > 1 && (
                <IconButton
                  icon={X}
                  variant="plain"
                  accessibilityLabel={t('wallets.form.removeEntry', { label: entryLabel })}
                  onPress={() => setValue(entries.filter((_, otherIndex) => otherIndex !== index))}
                />
              )
            }
            {...inputProps}
          />
        );
      })}
    </FieldFrame>
  );
}
