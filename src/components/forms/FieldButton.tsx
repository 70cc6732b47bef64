import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';
import { getFieldBoxClasses } from './FieldFrame';

interface FieldButtonProps {
  label: string;
  valueLabel?: string;
  placeholder?: string;
  leading?: ReactNode;
  icon?: LucideIcon;
  isOpen?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
  /** Shows `label` beside the value, with no box. */
  isRow?: boolean;
  onPress: () => void;
  /** Replaces `icon` with a clear button while there is a value. */
  onClear?: () => void;
}

/** The box of a field whose value is picked, not typed. */
export function FieldButton({
  label,
  valueLabel,
  placeholder,
  leading,
  icon = ChevronDown,
  isOpen = false,
  hasError = false,
  isRow = false,
  onClear,
  ...touchableProps
}: FieldButtonProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const text = valueLabel ?? placeholder ?? t('common.fields.choose');
  const isClearable = onClear !== undefined && valueLabel !== undefined && !touchableProps.isDisabled;
  return (
    <View className={isRow ? 'min-h-[52px] flex-row items-center gap-2' : getFieldBoxClasses(isOpen, hasError)}>
      <Touchable
        accessibilityLabel={`${label}: ${text}`}
        aria-expanded={isOpen}
        className={joinClasses(
          'min-h-[46px] flex-1 flex-row items-center gap-x-2 py-2',
          isStacked && isRow && 'flex-wrap',
        )}
        {...touchableProps}
      >
        {isRow && (
          <Text color={hasError ? 'danger' : 'secondary'} className={isStacked ? 'w-full' : 'grow pe-2'}>
            {label}
          </Text>
        )}
        {leading}
        <Text
          color={valueLabel === undefined ? 'secondary' : 'foreground'}
          weight={isRow ? 'semibold' : undefined}
          numberOfLines={isStacked ? undefined : 2}
          className={isRow && !isStacked ? 'shrink' : 'flex-1'}
        >
          {text}
        </Text>
        {!isClearable && <Icon icon={icon} size={18} color="secondary" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          variant="plain"
          color="secondary"
          accessibilityLabel={t('common.fields.clearField', { label })}
          onPress={onClear}
          className="-me-3"
        />
      )}
    </View>
  );
}
