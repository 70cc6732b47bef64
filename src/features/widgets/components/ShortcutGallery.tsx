import AudioLines from 'lucide-react-native/icons/audio-lines';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, ItemRow, Logo, Notice, Text } from '@/components';
import { listQuickActions } from '@/features/quickAdd';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { WIDGET_ICONS } from '../widgetIcons';
import { GuideCard } from './GuideCard';

function SiriExchange({ phrase, reply }: { phrase: string; reply: string }): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="max-w-[88%] self-end rounded-card bg-primary px-3.5 py-2">
        <Text variant="callout" weight="semibold" color="onPrimary">
          {phrase}
        </Text>
      </View>
      <View className="max-w-[88%] self-start rounded-card bg-tonal px-3.5 py-2">
        <Text variant="callout">{reply}</Text>
      </View>
    </View>
  );
}

function IconMenuCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <ItemRow
        isFlush
        leading={<Logo size={38} />}
        title={t('widgets.iconMenu.title')}
        subtitle={t('widgets.iconMenu.hint')}
      />
      <View className="gap-3.5 rounded-inset bg-background p-3.5">
        {listQuickActions(t).map(({ name, title }) => (
          <View key={name} className="flex-row items-center gap-4">
            <Icon icon={WIDGET_ICONS[name]} size={20} color="link" />
            <Text variant="callout" className="flex-1">
              {title}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function ShortcutGallery({ spokenAnswer }: { spokenAnswer: string }): ReactNode {
  const { t } = useTranslation();
  const isIos = useServices().deviceInfo.platform === 'ios';

  return (
    <>
      {isIos && (
        <Card className="gap-3">
          <ItemRow
            isFlush
            icon={AudioLines}
            tint="purple"
            title={t('widgets.siri.title')}
            subtitle={t('widgets.siri.hint')}
          />
          <SiriExchange phrase={t('widgets.siri.askPhrase')} reply={spokenAnswer} />
          <SiriExchange phrase={t('widgets.siri.logPhrase')} reply={t('widgets.siri.logReply')} />
          <Text variant="caption">{t('widgets.siri.privacy')}</Text>
        </Card>
      )}
      <IconMenuCard />
      <GuideCard name={isIos ? 'control' : 'tile'} />
      {isIos && <GuideCard name="actionButton" />}
      <Notice icon={ShieldCheck} tint="green" message={t('widgets.guides.confirmation')} />
    </>
  );
}
