import type { LucideIcon } from 'lucide-react-native';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Euro from 'lucide-react-native/icons/euro';
import Globe from 'lucide-react-native/icons/globe';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import SaudiRiyal from 'lucide-react-native/icons/saudi-riyal';

import type { Tint } from '@/theme';

const ICON_BY_CURRENCY: Record<string, LucideIcon> = {
  USD: DollarSign,
  NZD: DollarSign,
  EUR: Euro,
  GBP: PoundSterling,
  SAR: SaudiRiyal,
};

/** Returns the `IconCircle` props of a foreign currency. */
export function getCurrencyIcon(currency: string): { icon: LucideIcon; tint: Tint } {
  return { icon: ICON_BY_CURRENCY[currency] ?? Globe, tint: 'neutral' };
}
