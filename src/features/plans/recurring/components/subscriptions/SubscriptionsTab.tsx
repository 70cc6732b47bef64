import { sumSubscriptions, type RepeatingPayment } from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { Fragment, type ReactNode } from 'react';

import { AmountText, EmptyMessage, GradientCard, Notice, RowGroup, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useSubscriptions } from '../../hooks/useSubscriptions';
import { SubscriptionRow } from './SubscriptionRow';

const SECTIONS = ['active', 'bills', 'lapsed', 'dismissed'] as const;

function SubscriptionsSummary({ subscriptions }: { subscriptions: readonly RepeatingPayment[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMoney } = useFormatter();
  const { currency } = useAccountData().ledger;
  const { yearlyMinor, monthlyMinor, isRateMissing } = sumSubscriptions(subscriptions);
  return (
    <>
      <GradientCard>
        <Text variant="callout" color="onPrimary">
          {t('recurring.subscriptions.yearlyTotal')}
        </Text>
        <AmountText
          amountMinor={yearlyMinor}
          currency={currency}
          size="hero"
          color="onPrimary"
          fraction="auto"
          hasCurrencyLabel
          isAnimated
        />
        <Text variant="callout" color="onPrimary">
          {formatDetails(
            t('recurring.subscriptions.count', { count: subscriptions.length }),
            t('recurring.subscriptions.monthlyCost', { amount: formatMoney(monthlyMinor, currency) }),
          )}
        </Text>
      </GradientCard>
      {isRateMissing && <Notice tint="amber" message={t('recurring.rateMissing')} />}
    </>
  );
}

export function SubscriptionsTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paymentsBySection = groupBy(useSubscriptions(), ({ status, kind }) =>
    status === 'active' && kind !== 'subscription' ? 'bills' : status,
  );
  const activeSubscriptions = paymentsBySection.get('active');

  return (
    <>
      {activeSubscriptions && <SubscriptionsSummary subscriptions={activeSubscriptions} />}
      {!activeSubscriptions && !paymentsBySection.has('bills') && (
        <EmptyMessage
          icon={ScanSearch}
          tint="teal"
          scene="list"
          title={t('recurring.subscriptions.emptyTitle')}
          message={t('recurring.subscriptions.emptyMessage')}
          action={{
            label: t('recurring.subscriptions.emptyAction'),
            onPress: () => navigation.navigate('CaptureSetup'),
          }}
        />
      )}
      {SECTIONS.filter((section) => paymentsBySection.has(section)).map((section) => (
        <Fragment key={section}>
          <SectionHeader title={t(`recurring.subscriptions.sections.${section}`)} />
          <RowGroup>
            {paymentsBySection.get(section)?.map((subscription) => (
              <SubscriptionRow key={subscription.id} subscription={subscription} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
