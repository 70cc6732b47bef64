import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useTheme, type Tint } from '@/theme';
import type { Action } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { LinkButton } from '../controls/LinkButton';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';

const DEFAULT_ICONS: Partial<Record<Tint, LucideIcon>> = { green: CircleCheck, amber: TriangleAlert, red: CircleAlert };

interface NoticeProps {
  message: string;
  title?: string;
  tint?: Tint;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: AsyncHandler;
}

export function Notice({ message, title, tint = 'neutral', icon, action, onDismiss }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const isError = tint === 'red';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'off' : 'polite'}
      className="flex-row items-start gap-2 rounded-inset px-3 py-2.5"
      style={{ backgroundColor: tints[tint].background }}
    >
      <View className="pt-px">
        <Icon icon={icon ?? DEFAULT_ICONS[tint] ?? Info} size={17} tint={tint} />
      </View>
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" weight="bold">
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular">
          {message}
        </Text>
        {action && <LinkButton {...action} className="-mb-2.5 -mt-1.5 self-start py-3" />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          variant="plain"
          color="secondary"
          accessibilityLabel={t('common.actions.close')}
          onPress={onDismiss}
          className="-my-3 -me-3"
        />
      )}
    </View>
  );
}
