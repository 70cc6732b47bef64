import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../icons/Icon';
import { Input, type InputProps } from './Input';

const MAX_QUERY_LENGTH = 200;

type SearchInputProps = Pick<
  InputProps,
  'value' | 'onChangeText' | 'placeholder' | 'autoFocus' | 'onSubmitEditing' | 'testID'
>;

export function SearchInput({ placeholder, ...inputProps }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const label = placeholder ?? t('common.actions.search');
  return (
    <Input
      accessibilityLabel={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      leading={<Icon icon={Search} size={18} color="secondary" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            color="secondary"
            accessibilityLabel={t('common.actions.clear')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
