import House from 'lucide-react-native/icons/house';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';

export const SHARE_ICONS = {
  needs: { icon: House, tint: 'blue' },
  wants: { icon: Sparkles, tint: 'purple' },
  savings: { icon: Sprout, tint: 'green' },
} as const;
