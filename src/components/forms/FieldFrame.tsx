import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import type { Action } from '../controls/Button';
import { LinkButton } from '../controls/LinkButton';
import { joinClasses } from '../joinClasses';
import { Text } from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** A link opposite the label. */
  labelAction?: Action;
  /** Draws a picked field as a row of a `RowGroup`, with the label beside the value. */
  isRow?: boolean;
  className?: string;
}

/** Returns the classes of the box around a field's value. The padding offsets the thicker focus border. */
export function getFieldBoxClasses(isFocused: boolean, hasError: boolean): string {
  const validBorderClass = isFocused ? 'border-primary' : 'border-outline';
  return joinClasses(
    'min-h-[50px] flex-row items-center gap-2 rounded-field bg-card',
    isFocused ? 'border-2 px-[13px]' : 'border px-3.5',
    hasError ? 'border-danger' : validBorderClass,
  );
}

/** Puts a label above `children` and the error or hint under them. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  labelAction,
  isRow,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View className={joinClasses(isRow ? 'px-3.5' : 'gap-1.5', isRow && Boolean(error ?? hint) && 'pb-3', className)}>
      {!isRow && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="label" className="shrink grow">
            {label}
          </Text>
          {isOptional && <Text variant="caption">{t('common.fields.optional')}</Text>}
          {labelAction && <LinkButton {...labelAction} className="-my-3 justify-end py-3" />}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
