import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Target from 'lucide-react-native/icons/target';

import type { WidgetIconName } from '@/services/widgetSnapshot';

export const WIDGET_ICONS: Record<WidgetIconName, LucideIcon> = {
  add: Plus,
  speak: Mic,
  income: ArrowDownLeft,
  inbox: Inbox,
  lock: Lock,
  refresh: RotateCw,
  target: Target,
};
