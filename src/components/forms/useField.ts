import { useController, type Control, type FieldPath, type FieldValues, type RefCallBack } from 'react-hook-form';

import { resolveMessage, useTranslation } from '@/i18n';

/** The props that connect a field to react-hook-form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldState<Value> {
  value: Value | undefined;
  setValue: (value: Value) => void;
  /** Translated. */
  error?: string;
  onBlur: () => void;
  registerInput: RefCallBack;
}

export function useField<Value, Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): FieldState<Value> {
  const { language } = useTranslation();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message;
  return {
    value: field.value,
    setValue: field.onChange,
    error: message ? resolveMessage(message, language) : undefined,
    onBlur: field.onBlur,
    registerInput: field.ref,
  };
}
