import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { PropsWithChildren, ReactNode } from 'react';

import { showToast, TabBar } from '@/components';
import { useTranslation } from '@/i18n';
import { ignorePress } from './useSampleText';

const TABS = [
  { key: 'home', icon: House },
  { key: 'activity', icon: ReceiptText },
  { key: 'budgets', icon: ChartPie },
  { key: 'wallets', icon: Wallet },
] as const;

/** Replaces the tab navigator. */
export function SampleTabs({ activeKey, children }: PropsWithChildren<{ activeKey: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomTabBarHeightContext value={0}>
      {children}
      <TabBar
        tabs={TABS.map((tab) => ({ ...tab, label: t(`common.tabs.${tab.key}`) }))}
        activeKey={activeKey}
        onSelect={ignorePress}
        onAdd={ignorePress}
        onHoldStart={ignorePress}
        onHoldRelease={(isCancelled) =>
          showToast({ message: t(isCancelled ? 'common.actions.cancel' : 'common.actions.done') })
        }
      />
    </BottomTabBarHeightContext>
  );
}
