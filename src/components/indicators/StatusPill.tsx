import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useTheme, type Tint } from '@/theme';
import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../text/Text';

interface StatusPillProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
  className?: string;
}

export function StatusPill({ label, tint = 'neutral', icon, className }: StatusPillProps): ReactNode {
  const { foreground, background } = useTheme().tints[tint];
  return (
    <View className={joinClasses('max-w-full shrink flex-row', className)}>
      <View
        className="min-h-7 shrink flex-row items-center gap-1.5 rounded-button px-3 py-1"
        style={{ backgroundColor: background }}
      >
        {icon && <Icon icon={icon} size={14} tint={tint} />}
        <Text variant="caption" weight="semibold" className="shrink" style={{ color: foreground }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function ProPill(): ReactNode {
  const { t } = useTranslation();
  return <StatusPill label={t('common.states.pro')} tint="amber" icon={Crown} />;
}
