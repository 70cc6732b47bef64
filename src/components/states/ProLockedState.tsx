import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Card } from '../cards/Card';
import { Button } from '../controls/Button';
import { StatusPill } from '../indicators/StatusPill';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';
import { Illustration, type IllustrationProps } from './Illustration';

interface ProLockedStateProps extends Partial<IllustrationProps> {
  title: string;
  message: string;
  /** A sample of the feature, drawn dimmed and inert in place of the illustration. */
  preview?: ReactNode;
  onSeePro: () => void;
}

export function ProLockedState({
  title,
  message,
  preview,
  onSeePro,
  icon = Crown,
  tint = 'amber',
  scene = 'chart',
}: ProLockedStateProps): ReactNode {
  const { t } = useTranslation();
  // Under large text, `preview` can fill the window and hide the offer.
  const isOfferFirst = useIsStacked() && Boolean(preview);
  const visual = preview ? (
    <View aria-hidden pointerEvents="none" className="gap-3 opacity-50">
      {preview}
    </View>
  ) : (
    <Illustration icon={icon} tint={tint} scene={scene} />
  );

  return (
    <Card className="gap-4">
      {!isOfferFirst && visual}
      <View className="items-center gap-1.5 px-2">
        <StatusPill label={t('common.states.safiPro')} tint="amber" icon={Crown} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="callout" color="secondary" align="center">
          {message}
        </Text>
      </View>
      <Button label={t('common.actions.seePro')} onPress={onSeePro} />
      {isOfferFirst && visual}
    </Card>
  );
}
