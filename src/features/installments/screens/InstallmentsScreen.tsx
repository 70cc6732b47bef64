import { listInstallmentProgress } from '@safi/core/installments';
import { isLedgerOwner } from '@safi/core/ledger';
import { groupBy } from '@safi/core/lists';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';

import { EmptyState, IconButton, Screen, SectionHeader } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccountData } from '../../../storage';
import { CommitmentCard } from '../components/CommitmentCard';
import { InstallmentCard } from '../components/InstallmentCard';

export function InstallmentsScreen({ navigation }: ScreenProps<'Installments'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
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
    >
      {plansBySection.size === 0 && (
        <EmptyState
          icon={CalendarClock}
          tint="orange"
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
