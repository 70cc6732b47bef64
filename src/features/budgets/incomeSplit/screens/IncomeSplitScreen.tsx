import { allocateIncome, DEFAULT_SPLIT_SETTINGS, getSplitIncome } from '@safi/core/budgets';
import { isLedgerOwner } from '@safi/core/ledger';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { EmptyMessage, IconButton, Notice, ProLockedState, Screen } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { PLAN_ICONS } from '@/shared';
import { useAccountData } from '@/storage';
import { ProjectionChart } from '../components/Projection';
import { ShareBar } from '../components/ShareBar';
import { SplitOverview } from '../components/SplitOverview';

function LockedPreview({ incomeMinor, currency }: { incomeMinor: number; currency: string }): ReactNode {
  const { percents } = DEFAULT_SPLIT_SETTINGS;
  return (
    <>
      <ShareBar percents={percents} />
      <ProjectionChart
        monthlyMinor={allocateIncome(incomeMinor, percents).savings}
        currency={currency}
        settings={DEFAULT_SPLIT_SETTINGS}
        yearCount={5}
      />
    </>
  );
}

/** A saved split stays readable after Pro lapses. */
export function IncomeSplitScreen({ navigation }: ScreenProps<'IncomeSplit'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { isUnlocked, openPro } = useProFeature('incomeSplit');
  const incomeMinor = getSplitIncome(data, useToday());
  const isOwner = isLedgerOwner(data);
  const canEdit = isUnlocked && isOwner;
  const openForm = (): void => navigation.navigate('IncomeSplitForm');

  if (!isUnlocked && data.incomeSplits.length === 0) {
    return (
      <Screen title={t('incomeSplit.title')}>
        <ProLockedState
          title={t('incomeSplit.lockedTitle')}
          message={t('pro.descriptions.incomeSplit')}
          preview={incomeMinor > 0 && <LockedPreview incomeMinor={incomeMinor} currency={data.ledger.currency} />}
          onSeePro={openPro}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('incomeSplit.title')}
      actions={canEdit && <IconButton icon={Pencil} accessibilityLabel={t('common.actions.edit')} onPress={openForm} />}
    >
      {isOwner && !isUnlocked && (
        <Notice
          tint="amber"
          message={t('incomeSplit.lapsed')}
          action={{ label: t('common.actions.seePro'), onPress: openPro }}
        />
      )}
      {incomeMinor > 0 ? (
        <SplitOverview incomeMinor={incomeMinor} canEdit={canEdit} />
      ) : (
        <EmptyMessage
          {...PLAN_ICONS.incomeSplit}
          scene="chart"
          title={t('incomeSplit.emptyTitle')}
          message={t('incomeSplit.emptyMessage')}
          action={canEdit ? { label: t('incomeSplit.enterIncome'), onPress: openForm } : undefined}
        />
      )}
    </Screen>
  );
}
