import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Flame from 'lucide-react-native/icons/flame';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AmountText,
  CountBadge,
  GradientCard,
  Icon,
  IconButton,
  IconCircle,
  ItemRow,
  ProgressBar,
  RowGroup,
  Screen,
  SectionHeader,
  StatusPill,
  Text,
  Touchable,
  useIsStacked,
  WALLET_ICONS,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { SampleTabs } from '../SampleTabs';
import { ignorePress, useSampleText } from '../useSampleText';

const TOOLS = [
  { name: 'Insights', nameAr: 'التحليلات', icon: Sparkles, tint: 'blue' },
  { name: 'Recurring', nameAr: 'المتكررة', icon: Repeat, tint: 'purple' },
  { name: 'Gam’eya', nameAr: 'الجمعية', icon: Users, tint: 'teal' },
  { name: 'Goals', nameAr: 'الأهداف', icon: Target, tint: 'green' },
  { name: 'Installments', nameAr: 'الأقساط', icon: CalendarClock, tint: 'orange' },
  { name: 'Prices', nameAr: 'الأسعار', icon: ScanBarcode, tint: 'amber' },
  { name: 'Import', nameAr: 'استيراد', icon: FileUp, tint: 'rose' },
  { name: 'All tools', nameAr: 'كل الأدوات', icon: LayoutGrid, tint: 'neutral' },
] as const;

const BILLS = [
  { name: 'Home internet', nameAr: 'إنترنت المنزل', icon: Wifi, tint: 'teal', date: '2027-01-10', amountMinor: 64_900 },
  { name: 'Gam’eya', nameAr: 'الجمعية', icon: Users, tint: 'purple', date: '2027-01-14', amountMinor: 150_000 },
] as const;

function HeroCard(): ReactNode {
  const selectText = useSampleText();
  return (
    <GradientCard>
      <View className="flex-row items-center justify-between">
        <Text color="onPrimary" className="shrink">
          {selectText('Safe to spend today', 'المتاح للصرف اليوم')}
        </Text>
        <Icon icon={Info} size={18} color="onPrimary" />
      </View>
      <AmountText amountMinor={49_591} currency="EGP" size="hero" color="onPrimary" hasCurrencyLabel isAnimated />
      <View className="gap-2 pt-2">
        <ProgressBar ratio={0.36} tint="onPrimary" accessibilityLabel={selectText('Spent today', 'مصروف اليوم')} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" color="onPrimary">
            {selectText('Spent today 185', 'مصروف اليوم 185')}
          </Text>
          <Text variant="label" color="onPrimary">
            {selectText('17 days to payday', '17 يومًا حتى الراتب')}
          </Text>
        </View>
      </View>
    </GradientCard>
  );
}

export function HomePage(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatName, formatWeekday } = useFormatter();
  const selectText = useSampleText();
  const isNarrow = useIsStacked(375);
  const pendingAmount = formatMoney(109_450, 'EGP');
  const seeAll = { label: t('common.actions.seeAll'), onPress: ignorePress };

  return (
    <SampleTabs activeKey="home">
      <Screen
        overline={formatDate('2027-01-08', 'full')}
        title={selectText('Good morning, Mona', 'صباح الخير يا منى')}
        onRefresh={ignorePress}
        actions={
          <>
            <StatusPill label={t('common.dates.dayCount', { count: 12 })} tint="amber" icon={Flame} />
            <IconButton icon={User} accessibilityLabel={selectText('Settings', 'الإعدادات')} onPress={ignorePress} />
          </>
        }
      >
        <HeroCard />
        <RowGroup>
          <ItemRow
            icon={Inbox}
            tint="blue"
            title={selectText('3 bank texts to review', '3 رسائل بنكية للمراجعة')}
            subtitle={selectText(`${pendingAmount} not counted yet`, `${pendingAmount} لم تُحسب بعد`)}
            trailing={<CountBadge count={3} />}
            hasChevron
            onPress={ignorePress}
          />
        </RowGroup>
        <View className="flex-row flex-wrap">
          {TOOLS.map((tool) => (
            <Touchable
              key={tool.name}
              onPress={ignorePress}
              className="items-center gap-1 py-1"
              style={{ width: isNarrow ? '50%' : '25%' }}
            >
              <IconCircle icon={tool.icon} tint={tool.tint} size="tile" />
              <Text variant="caption" color="foreground" numberOfLines={1} maxFontSizeMultiplier={1.7}>
                {formatName(tool)}
              </Text>
            </Touchable>
          ))}
        </View>
        <SectionHeader title={selectText('Due in 7 days', 'مستحق خلال 7 أيام')} action={seeAll} />
        <RowGroup>
          {BILLS.map((bill) => (
            <ItemRow
              key={bill.name}
              icon={bill.icon}
              tint={bill.tint}
              title={formatName(bill)}
              subtitle={formatWeekday(bill.date)}
              trailing={<AmountText amountMinor={bill.amountMinor} currency="EGP" />}
            />
          ))}
        </RowGroup>
        <SectionHeader title={t('common.tabs.wallets')} action={seeAll} />
        <RowGroup>
          <ItemRow
            {...WALLET_ICONS.bank}
            title="CIB"
            trailing={<AmountText amountMinor={4_821_075} currency="EGP" />}
          />
        </RowGroup>
      </Screen>
    </SampleTabs>
  );
}
