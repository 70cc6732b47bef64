import type { TextSpan } from '@safi/core/language';
import { changeDraftText } from '@safi/core/quickAdd';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactNode } from 'react';
import { Text as NativeText, TextInput, View, type TextStyle } from 'react-native';

import { IconButton, useMaxFontScale } from '@/components';
import { getFieldBoxClasses } from '@/components/forms/FieldFrame';
import { splitBySpans } from '@/components/text/splitBySpans';
import { useTranslation } from '@/i18n';
import { getScriptDirection } from '@/i18n/bidi';
import { getFontFamily, TEXT_SIZES, useTheme } from '@/theme';
import { startDictation, updateDraft, useQuickAddStore } from '../quickAddStore';

const [FONT_SIZE] = TEXT_SIZES.body;
const LINE_HEIGHT = 26;
// Android treats `transparent` (0x00000000) as an unset colour and draws the text in its default one.
const INVISIBLE_TEXT_COLOR = '#FFFFFF00';
const FIRST_LETTER = /\p{L}/u;

interface DraftInputProps {
  amountSpans: readonly TextSpan[];
  hasError: boolean;
}

/** A transparent copy of the text lies under the input. It draws the highlights and gives the field its height. */
export function DraftInput({ amountSpans, hasError }: DraftInputProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const maxFontScale = useMaxFontScale(FONT_SIZE);
  // A prop reaches a sheet's content one render late, and a stale value would move the caret.
  const text = useQuickAddStore(({ draft }) => draft.text);
  const [isFocused, setIsFocused] = useState(false);
  const direction = getScriptDirection(FIRST_LETTER.exec(text)?.[0] ?? '') ?? theme.direction;
  const textStyle: TextStyle = {
    fontFamily: getFontFamily(direction, 'regular'),
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    writingDirection: direction,
  };

  return (
    <View className={getFieldBoxClasses(isFocused, hasError)}>
      <View className="my-3 flex-1" style={{ direction }}>
        <NativeText
          aria-hidden
          maxFontSizeMultiplier={maxFontScale}
          textBreakStrategy="simple"
          className="text-start native:text-left"
          style={[textStyle, { color: INVISIBLE_TEXT_COLOR, minHeight: LINE_HEIGHT }]}
        >
          {splitBySpans(`${text || t('quickAdd.placeholder')} `, amountSpans).map((segment, index) => (
            <NativeText key={index} className={segment.isInSpan ? '-mx-0.5 rounded-md bg-primarySoft px-0.5' : ''}>
              {segment.text}
            </NativeText>
          ))}
        </NativeText>
        <TextInput
          accessibilityLabel={t('quickAdd.field')}
          value={text}
          onChangeText={(nextText) => updateDraft((draft) => changeDraftText(draft, nextText))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={t('quickAdd.placeholder')}
          autoFocus={text === ''}
          autoCapitalize="none"
          multiline
          textBreakStrategy="simple"
          textAlignVertical="top"
          keyboardAppearance={theme.colorScheme}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={theme.colors.secondary}
          cursorColor={theme.colors.link}
          className="absolute inset-0 p-0 text-foreground"
          style={[
            textStyle,
            { textAlign: direction === 'rtl' ? 'right' : 'left', outlineStyle: 'solid', outlineWidth: 0 },
          ]}
        />
      </View>
      <IconButton
        icon={Mic}
        variant="plain"
        color="link"
        className="-me-3"
        accessibilityLabel={t('quickAdd.voice.speak')}
        onPress={() => startDictation('sheet')}
      />
    </View>
  );
}
