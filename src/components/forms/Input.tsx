import { startTransition, useContext, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getFontFamily, TEXT_SIZES, useTheme } from '@/theme';
import { joinClasses } from '../joinClasses';
import { FocusedFieldContext } from '../layout/FormScrollView';
import { useMaxFontScale } from '../text/fontScale';
import { getFieldBoxClasses } from './FieldFrame';

export interface InputProps extends Omit<TextInputProps, 'style' | 'className'> {
  value: string;
  onChangeText: (text: string) => void;
  accessibilityLabel: string;
  hasError?: boolean;
  /** For the main figure of a form. */
  isLarge?: boolean;
  /** For an input on a card that already frames it. */
  isBorderless?: boolean;
  leading?: ReactNode;
  /** An `IconButton` of variant `plain`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box with no label, for use outside a form. */
export function Input({
  value,
  onChangeText,
  onFocus,
  onBlur,
  hasError = false,
  isLarge,
  isBorderless,
  leading,
  trailing,
  ...inputProps
}: InputProps): ReactNode {
  const { colors, colorScheme, direction, isRtl } = useTheme();
  const setFocusedField = useContext(FocusedFieldContext);
  const box = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState<string>();
  const [fontSize] = TEXT_SIZES[isLarge ? 'display' : 'body'];
  const maxFontScale = useMaxFontScale(fontSize);

  // An error that appears under the focused field can start below the visible area.
  useEffect(() => {
    if (hasError && isFocused) setFocusedField?.(box.current);
  }, [hasError, isFocused, setFocusedField]);

  // State held outside a sheet reaches `value` one render late, and a stale `value` would move the caret.
  function changeText(text: string): void {
    setTypedText(text);
    onChangeText(text);
    startTransition(() => setTypedText(undefined));
  }

  return (
    <View ref={box} className={isBorderless ? 'flex-row items-center gap-2' : getFieldBoxClasses(isFocused, hasError)}>
      {leading}
      <TextInput
        value={typedText ?? value}
        onChangeText={changeText}
        onFocus={(event) => {
          setIsFocused(true);
          setFocusedField?.(box.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedField?.(null);
          onBlur?.(event);
        }}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.link}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={joinClasses(
          'min-w-0 flex-1 px-0',
          isBorderless ? 'min-h-11 py-0' : 'py-3',
          inputProps.multiline && 'max-h-48 min-h-24',
          inputProps.editable === false ? 'text-secondary' : 'text-foreground',
        )}
        style={{
          fontFamily: getFontFamily(direction, isLarge ? 'semibold' : 'regular'),
          fontSize,
          // Unlike Text, TextInput takes a physical side.
          textAlign: isRtl ? 'right' : 'left',
          // The box draws the focus ring.
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
        {...inputProps}
      />
      {Boolean(trailing) && <View className="-me-3 flex-row">{trailing}</View>}
    </View>
  );
}
