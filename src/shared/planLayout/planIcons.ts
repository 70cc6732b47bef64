import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Handshake from 'lucide-react-native/icons/handshake';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';

export const PLAN_ICONS = {
  goal: { icon: Target, tint: 'teal' },
  debt: { icon: Handshake, tint: 'rose' },
  circle: { icon: Users, tint: 'purple' },
  installment: { icon: CalendarClock, tint: 'orange' },
  zakat: { icon: MoonStar, tint: 'green' },
  incomeSplit: { icon: ChartLine, tint: 'blue' },
} as const;
