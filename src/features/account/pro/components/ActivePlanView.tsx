import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, GradientCard, Icon, Notice, Screen, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useSyncNow } from '@/sync';
import { usePlan } from '../hooks/usePlan';
import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { ManageButton } from './ManageButton';
import { SwitchPeriodCard } from './SwitchPeriodCard';

export function ActivePlanView(): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const { billing } = useServices();
  const syncNow = useSyncNow();
  const { kind, subscription, summary } = usePlan();
  const canManageOnDevice = subscription?.store === billing.store || subscription?.isBilledTwice;
  const canSwitchPeriod =
    billing.replacePurchase !== undefined &&
    kind === 'renewing' &&
    subscription?.store === billing.store &&
    !subscription.isBilledTwice;
  const activeLabel = t('pro.active.label');

  const footer = (
    <>
      {canManageOnDevice && (
        <ManageButton store={billing.store} variant={kind === 'gracePeriod' ? 'primary' : 'tonal'} />
      )}
      <LegalLinks />
    </>
  );
  return (
    <Screen title={t('pro.active.title')} hasOfflineBanner={false} onRefresh={syncNow} footer={footer}>
      <GradientCard>
        <View className="mb-9 flex-row items-center justify-between gap-3">
          <Icon icon={Crown} size={28} color="onPrimary" />
          <Text variant="label" color="onPrimary" className="shrink">
            {subscription ? formatDetails(activeLabel, t(`pro.periods.${subscription.period}`)) : activeLabel}
          </Text>
        </View>
        <Text variant="display" color="onPrimary">
          {t('common.states.safiPro')}
        </Text>
        <Text variant="callout" color="onPrimary">
          {summary}
        </Text>
      </GradientCard>
      {kind === 'gracePeriod' && <Notice tint="red" message={t('pro.active.gracePeriod')} />}
      {kind === 'cancelled' && <Notice message={t('pro.active.cancelled')} />}
      {subscription?.isBilledTwice && <Notice tint="amber" message={t('pro.active.billedTwice')} />}
      {subscription && !canManageOnDevice && <Notice message={t('pro.active.otherStore')} />}
      {canSwitchPeriod && <SwitchPeriodCard currentPeriod={subscription.period} />}
      <SectionHeader title={t('pro.active.included')} />
      <Card>
        <BenefitList />
      </Card>
    </Screen>
  );
}
