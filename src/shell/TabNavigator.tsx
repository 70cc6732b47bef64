import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { TabBar } from '@/components';
import { BudgetsScreen } from '@/features/budgets';
import { HomeScreen } from '@/features/home';
import { useAddButtonHandlers } from '@/features/quickAdd';
import { LedgerTabLayout } from '@/features/sharedLedger';
import { ActivityScreen } from '@/features/transactions';
import { WalletsScreen } from '@/features/wallets';
import { useTranslation } from '@/i18n';
import type { TabParamList } from '@/navigation/routes';

const Tab = createBottomTabNavigator<TabParamList>();

function ConnectedTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const addButtonHandlers = useAddButtonHandlers();

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabBar
      tabs={[
        { key: 'Home', label: t('common.tabs.home'), icon: House },
        { key: 'Activity', label: t('common.tabs.activity'), icon: ReceiptText },
        { key: 'Budgets', label: t('common.tabs.budgets'), icon: ChartPie },
        { key: 'Wallets', label: t('common.tabs.wallets'), icon: Wallet },
      ]}
      activeKey={state.routeNames[state.index] ?? 'Home'}
      onSelect={selectTab}
      {...addButtonHandlers}
    />
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <ConnectedTabBar {...props} />}
      screenLayout={({ children }) => <LedgerTabLayout>{children}</LedgerTabLayout>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Budgets" component={BudgetsScreen} />
      <Tab.Screen name="Wallets" component={WalletsScreen} />
    </Tab.Navigator>
  );
}
