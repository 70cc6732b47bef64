import { isLedgerOwner } from '@safi/core/ledger';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { PayPeriodRow } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { MainCurrencyRow } from '../ledger/MainCurrencyRow';
import { TimeZoneRow } from '../ledger/TimeZoneRow';
import { SettingsGroup } from '../SettingsGroup';

export function MoneyGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { isShared, name } = data.ledger;
  const sharedNote = t(isLedgerOwner(data) ? 'settings.money.sharedOwner' : 'settings.money.sharedMember', { name });

  return (
    <SettingsGroup title={t('settings.money.title')} footnote={isShared ? sharedNote : undefined}>
      <MainCurrencyRow />
      <PayPeriodRow data={data} />
      <TimeZoneRow />
      <ItemRow
        icon={Shapes}
        tint="rose"
        title={t('categories.title')}
        hasChevron
        onPress={() => navigation.navigate('Categories')}
      />
      <ItemRow
        icon={ChartLine}
        tint="amber"
        title={t('rates.title')}
        hasChevron
        onPress={() => navigation.navigate('Rates')}
      />
    </SettingsGroup>
  );
}
