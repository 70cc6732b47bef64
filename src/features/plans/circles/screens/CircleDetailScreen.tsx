import { isLedgerOwner } from '@safi/core/ledger';
import { findPlan, getCircleProgress, toCircleOccurrence, type CircleTransfer } from '@safi/core/plans';
import { useState, type ReactNode } from 'react';

import { Button, Screen, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PlanActions, useFormatDueMonth } from '@/shared';
import { useAccountData } from '@/storage';
import { MissingSource } from '../../occurrences/components/MissingSource';
import { PaymentSheet } from '../../occurrences/components/PaymentSheet';
import { CircleSchedule } from '../components/CircleSchedule';
import { CircleSummary } from '../components/CircleSummary';
import { ExtraTransactions } from '../components/ExtraTransactions';

export function CircleDetailScreen({ route, navigation }: ScreenProps<'CircleDetail'>): ReactNode {
  const { t } = useTranslation();
  const formatDueMonth = useFormatDueMonth();
  const data = useAccountData();
  const [selectedTransfer, setSelectedTransfer] = useState<CircleTransfer>();
  const circle = findPlan(data.circles, route.params.circleId);
  if (!circle) return <MissingSource title={t('circles.title')} />;

  const progress = getCircleProgress(data, circle);
  const nextTransfer = progress.transfers.find(({ isSettled }) => !isSettled);
  const getSettleLabel = ({ kind, dueDate }: CircleTransfer): string =>
    kind === 'circle' ? t('circles.recordPayment', { month: formatDueMonth(dueDate) }) : t('circles.recordPayout');
  const footer = isLedgerOwner(data) && nextTransfer && (
    <Button label={getSettleLabel(nextTransfer)} onPress={() => setSelectedTransfer(nextTransfer)} />
  );

  return (
    <Screen
      title={circle.name}
      actions={
        <PlanActions
          collection="circles"
          plan={circle}
          onEdit={() => navigation.navigate('CircleForm', route.params)}
        />
      }
      footer={footer}
    >
      <CircleSummary progress={progress} />
      <ExtraTransactions transactions={progress.extraTransactions} />
      <SectionHeader title={t('circles.schedule.title')} />
      <CircleSchedule progress={progress} onSettle={setSelectedTransfer} />
      {selectedTransfer && (
        <PaymentSheet
          occurrence={{ ...toCircleOccurrence(circle, selectedTransfer), walletId: circle.walletId }}
          title={getSettleLabel(selectedTransfer)}
          onClose={() => setSelectedTransfer(undefined)}
        />
      )}
    </Screen>
  );
}
