import { listOpenBills } from '@safi/core/home';
import { getPayPeriod, isLedgerOwner } from '@safi/core/ledger';
import { sumBills, type Bill } from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';

import { AmountText, EmptyMessage, IconButton, Screen, SectionHeader } from '@/components';
import { DueNoticeOffer } from '@/features/plans';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { BillList } from '../components/BillList';
import { BillsSummaryCard } from '../components/BillsSummaryCard';

export function BillsScreen({ navigation }: ScreenProps<'Bills'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  const { currency } = data.ledger;
  const period = getPayPeriod(data, today);
  const bills = listOpenBills(data, today);
  const addAction = { label: t('recurring.rules.add'), onPress: () => navigation.navigate('RuleForm') };

  function getSection({ dueDate }: Bill): 'overdue' | 'currentPeriod' | 'nextPeriod' {
    if (dueDate < today) return 'overdue';
    return dueDate <= period.endDate ? 'currentPeriod' : 'nextPeriod';
  }

  return (
    <Screen
      title={t('home.bills.title')}
      actions={
        isLedgerOwner(data) && (
          <IconButton icon={Plus} accessibilityLabel={addAction.label} onPress={addAction.onPress} />
        )
      }
    >
      <BillsSummaryCard period={period} bills={bills} />
      <DueNoticeOffer />
      {bills.length === 0 && (
        <EmptyMessage
          icon={CalendarCheck}
          tint="green"
          scene="calendar"
          title={t('home.bills.emptyTitle')}
          message={t('home.bills.emptyMessage')}
          action={isLedgerOwner(data) ? addAction : undefined}
        />
      )}
      {[...groupBy(bills, getSection)].map(([section, sectionBills]) => (
        <Fragment key={section}>
          <SectionHeader
            title={t(`home.bills.${section}`)}
            trailing={
              sectionBills.every(({ ledgerMinor }) => ledgerMinor !== undefined) && (
                <AmountText
                  amountMinor={sumBills(sectionBills)}
                  currency={currency}
                  size="small"
                  color="secondary"
                  hasCurrencyLabel
                />
              )
            }
          />
          <BillList bills={sectionBills} />
        </Fragment>
      ))}
    </Screen>
  );
}
