import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorRole, type Tint } from '@/theme';

const DIRECTIONAL_ICONS = new Set([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  LogOut,
  SendHorizontal,
  SkipForward,
  TrendingDown,
  TrendingUp,
  Undo2,
]);

export const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  /** Takes precedence over `color`. */
  tint?: Tint;
  strokeWidth?: number;
}

/** A decorative icon. Arrows and chevrons mirror in a right-to-left layout. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground', tint, strokeWidth = 1.9 }: IconProps): ReactNode {
  const { colors, tints, isRtl } = useTheme();
  return (
    <View aria-hidden style={isRtl && DIRECTIONAL_ICONS.has(Glyph) ? MIRRORED_STYLE : undefined}>
      <Glyph size={size} color={tint ? tints[tint].foreground : colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
