import type { Wallet } from '@safi/core/records';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { Tint } from '@/theme';

/** The `IconCircle` props of each wallet type. */
export const WALLET_ICONS: Record<Wallet['type'], { icon: LucideIcon; tint: Tint }> = {
  cash: { icon: Banknote, tint: 'green' },
  bank: { icon: Landmark, tint: 'blue' },
  card: { icon: CreditCard, tint: 'purple' },
  mobile: { icon: Smartphone, tint: 'rose' },
  gold: { icon: Gem, tint: 'amber' },
  silver: { icon: Coins, tint: 'neutral' },
  shares: { icon: ChartCandlestick, tint: 'teal' },
  fund: { icon: ChartPie, tint: 'orange' },
};
