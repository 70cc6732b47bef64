import { getHomeFigures } from '@safi/core/home';
import { useMemo, type ReactNode } from 'react';

import { Screen } from '@/components';
import { AccountNotices } from '@/features/account';
import { MissingRateNotices } from '@/features/budgets';
import { CaptureHint, PendingCapturesCard, UnfinishedSetupNotice } from '@/features/capture';
import { DueNoticeOffer } from '@/features/plans';
import { InAppBrief } from '@/features/reminders';
import { HouseholdPrompt, MemberSpendingSection, RemovalNotices } from '@/features/sharedLedger';
import { SortOffer } from '@/features/transactions';
import { TripSpendingOffer } from '@/features/trips';
import { CashCountPrompt } from '@/features/wallets';
import { useFormatter } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { AutoPostPausedRow } from '../components/AutoPostPausedRow';
import { ShortfallNotice } from '../ahead/ShortfallNotice';
import { HeaderActions } from '../components/HeaderActions';
import { DueBillsSection, FirstExpensePrompt, RecentActivitySection, WalletsSection } from '../components/HomeSections';
import { PinnedToolBar } from '../components/PinnedToolBar';
import { SafeToSpendCard } from '../components/SafeToSpendCard';
import { useGreeting } from '../hooks/useGreeting';

export function HomeScreen(): ReactNode {
  const { formatDate } = useFormatter();
  const greeting = useGreeting();
  const syncNow = useSyncNow();
  const data = useAccountData();
  const today = useToday();
  const figures = useMemo(() => getHomeFigures(data, today), [data, today]);
  const { period, missingRateCount, missingRateBills } = figures.safeToSpend;

  return (
    <Screen
      testID="home"
      overline={formatDate(today, 'full')}
      title={greeting}
      actions={<HeaderActions displayName={data.profile.displayName} streakDayCount={figures.streakDayCount} />}
      onRefresh={syncNow}
    >
      <AccountNotices />
      <RemovalNotices />
      <UnfinishedSetupNotice />
      <SafeToSpendCard figures={figures} />
      <HouseholdPrompt />
      <PendingCapturesCard safeToSpend={figures.safeToSpend} />
      <AutoPostPausedRow />
      <ShortfallNotice />
      <TripSpendingOffer />
      <MissingRateNotices period={period} transactionCount={missingRateCount} bills={missingRateBills} />
      <CaptureHint />
      <PinnedToolBar />
      <SortOffer period={period} />
      <InAppBrief figures={figures} />
      <DueNoticeOffer />
      <CashCountPrompt />
      <MemberSpendingSection range={period} scope="budget" />
      <DueBillsSection bills={figures.dueBills} />
      <RecentActivitySection transactions={figures.recentTransactions} />
      <WalletsSection />
      {figures.recentTransactions.length === 0 && <FirstExpensePrompt />}
    </Screen>
  );
}
