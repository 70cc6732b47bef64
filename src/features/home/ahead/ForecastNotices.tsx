import { findRecentSalary, type Forecast } from '@safi/core/home';
import { isLedgerOwner } from '@safi/core/ledger';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';

import { EmptyMessage, Notice, type Action } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';

/** Undefined when every balance is known. */
function useUnknownBalances({ unknownWallets }: Forecast): { names: string; action: Action } | undefined {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const navigation = useAppNavigation();
  const walletId = unknownWallets[0]?.id;
  if (walletId === undefined) return undefined;
  return {
    names: formatDetails(...unknownWallets.map(({ name }) => name)),
    action: { label: t('ahead.unknown.action'), onPress: () => navigation.navigate('WalletDetail', { walletId }) },
  };
}

export function NoBalanceMessage({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isShared } = useAccountData().ledger;
  const messageKey = isShared ? 'ahead.noBalance.sharedMessage' : 'ahead.noBalance.message';
  const unknown = useUnknownBalances(forecast);
  const addAction = { label: t('ahead.noBalance.addWallet'), onPress: () => navigation.navigate('WalletForm') };
  return (
    <EmptyMessage
      icon={ChartLine}
      tint="blue"
      scene="chart"
      title={t('ahead.noBalance.title')}
      message={unknown ? t('ahead.noBalance.unknownMessage', { names: unknown.names }) : t(messageKey)}
      action={unknown?.action ?? (isShared ? undefined : addAction)}
    />
  );
}

function NoIncomeNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const today = useToday();
  const action = {
    label: t('ahead.noIncome.action'),
    onPress: () => navigation.navigate('RuleForm', { transactionId: findRecentSalary(data, today)?.id }),
  };
  return (
    <Notice
      tint="blue"
      icon={Banknote}
      title={t('ahead.noIncome.title')}
      message={t('ahead.noIncome.message')}
      action={isLedgerOwner(data) ? action : undefined}
    />
  );
}

/** Names the first day without money, and what the forecast leaves out. */
export function ForecastNotices({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const unknown = useUnknownBalances(forecast);
  const { shortfallDate, dailyMinor, isRateMissing, hasScheduledIncome, events } = forecast;
  return (
    <>
      {shortfallDate !== undefined && (
        <Notice
          tint="amber"
          icon={TrendingDown}
          title={t('ahead.shortfall.title', { date: formatDate(shortfallDate) })}
          message={t('ahead.shortfall.advice')}
        />
      )}
      {!hasScheduledIncome && events.length > 0 && <NoIncomeNotice />}
      {dailyMinor === undefined && (
        <Notice
          tint="blue"
          icon={Hourglass}
          title={t('ahead.shortHistory.title')}
          message={t('ahead.shortHistory.message')}
        />
      )}
      {unknown && (
        <Notice tint="amber" message={t('ahead.unknown.message', { names: unknown.names })} action={unknown.action} />
      )}
      {isRateMissing && (
        <Notice
          tint="amber"
          message={t('ahead.rateMissing')}
          action={{ label: t('ahead.addRate'), onPress: () => navigation.navigate('Rates') }}
        />
      )}
    </>
  );
}
