import { isLedgerOwner } from '@safi/core/ledger';
import { listInstallmentProgress } from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';

import { EmptyMessage, IconButton, Screen, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PLAN_ICONS } from '@/shared';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { CommitmentCard } from '../components/CommitmentCard';
import { InstallmentCard } from '../components/InstallmentCard';

export function InstallmentsScreen({ navigation }: ScreenProps<'Installments'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const syncNow = useSyncNow();
  const isOwner = isLedgerOwner(data);
  const plansBySection = groupBy(listInstallmentProgress(data), ({ status }) =>
    status === 'active' ? status : 'ended',
  );
  const addAction = { label: t('installments.add'), onPress: () => navigation.navigate('InstallmentForm') };
  const pickAction = {
    label: t('installments.pickPurchase'),
    onPress: () => navigation.navigate('TransactionList', { title: t('installments.pickPurchase'), kind: 'spending' }),
  };

  return (
    <Screen
      title={t('installments.title')}
      actions={isOwner && <IconButton icon={Plus} accessibilityLabel={addAction.label} onPress={addAction.onPress} />}
      onRefresh={syncNow}
    >
      {plansBySection.size === 0 && (
        <EmptyMessage
          {...PLAN_ICONS.installment}
          scene="progress"
          title={t('installments.emptyTitle')}
          message={t(isOwner ? 'installments.emptyMessage' : 'recurring.ownerOnly')}
          {...(isOwner && { action: addAction, secondaryAction: pickAction })}
        />
      )}
      {plansBySection.has('active') && <CommitmentCard />}
      {[...plansBySection].map(([section, plans]) => (
        <Fragment key={section}>
          <SectionHeader title={t(`installments.${section}`)} />
          {plans.map((progress) => (
            <InstallmentCard key={progress.plan.id} progress={progress} />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
