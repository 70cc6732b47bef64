import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit, Icon, joinClasses, StatusPill, Text } from '@/components';
import { TAB_BAR_HEIGHT } from '@/components/layout/TabBar';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { useTranslation } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useTheme } from '@/theme';
import { useSpeechLanguage } from '../../hooks/useSpeechLanguage';
import { useQuickAddStore } from '../../quickAddStore';
import { LiveTranscript } from './LiveTranscript';

/** Covers the screen and the tab bar while the add button is held. The touch stays with that button. */
export function HoldOverlay(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useSpeechLanguage();
  const paddingBottom = useBottomPadding();
  const isCancelling = useQuickAddStore(({ dictation }) => dictation?.status === 'cancelling');

  return (
    <View pointerEvents="none" className="absolute inset-0 justify-end gap-3 px-gutter" style={{ paddingBottom }}>
      <View className="absolute inset-0 opacity-60" style={{ backgroundColor: colors.scrim }} />
      <View className="gap-2 rounded-sheet border border-border bg-card p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <StatusPill label={LANGUAGE_NAMES[language]} tint="blue" icon={Mic} />
          {!isCancelling && (
            <Text variant="caption" className="shrink">
              {t('quickAdd.voice.releaseToPreview')}
            </Text>
          )}
        </View>
        <LiveTranscript />
      </View>
      <View
        className={joinClasses(
          'flex-row items-center gap-2 rounded-full pe-1 ps-5',
          isCancelling ? 'bg-danger' : 'bg-inverse',
        )}
        style={{ height: TAB_BAR_HEIGHT }}
      >
        <View className="flex-1 flex-row items-center justify-center gap-1">
          {!isCancelling && <Icon icon={ChevronLeft} size={18} color="onInverse" />}
          <FontScaleLimit maxScale={1.3}>
            <Text variant="callout" weight="semibold" color="onInverse" numberOfLines={1} className="shrink">
              {t(isCancelling ? 'quickAdd.voice.releaseToCancel' : 'quickAdd.voice.slideToCancel')}
            </Text>
          </FontScaleLimit>
        </View>
        <View
          className={joinClasses('h-14 w-14 items-center justify-center rounded-full', !isCancelling && 'bg-primary')}
        >
          <Icon icon={isCancelling ? MicOff : Mic} size={26} color={isCancelling ? 'onInverse' : 'onPrimary'} />
        </View>
      </View>
    </View>
  );
}
