import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '@/i18n';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** Pass `autoComplete="new-password"` where the user chooses a password. */
export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          variant="plain"
          color="secondary"
          accessibilityLabel={t(isRevealed ? 'common.fields.hidePassword' : 'common.fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
