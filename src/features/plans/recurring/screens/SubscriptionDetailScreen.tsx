import { findWallet, isLedgerOwner } from '@safi/core/ledger';
import { getCategory } from '@safi/core/reference';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import { AmountText, CategoryAvatar, Columns, Notice, Screen, StatTile } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData } from '@/storage';
import { MissingSource } from '../../occurrences/components/MissingSource';
import { PaymentHistory } from '../../occurrences/components/PaymentHistory';
import { AmountHeader } from '../components/AmountHeader';
import { PriceHistory } from '../components/subscriptions/PriceHistory';
import { SubscriptionActions } from '../components/subscriptions/SubscriptionActions';
import { useSubscriptions } from '../hooks/useSubscriptions';

export function SubscriptionDetailScreen({ route }: ScreenProps<'SubscriptionDetail'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails } = useFormatter();
  const data = useAccountData();
  const subscription = useSubscriptions().find(({ id }) => id === route.params.subscriptionId);
  if (!subscription) return <MissingSource title={t('recurring.subscriptions.title')} />;

  const { merchant, categoryId, status, currency, nextChargeDate, yearlyCostMinor, charges } = subscription;
  const [latestCharge] = charges;
  const isActive = status === 'active';

  return (
    <Screen title={merchant}>
      <AmountHeader
        money={subscription}
        caption={formatDetails(
          t(`recurring.every.${subscription.frequency}`, { count: subscription.interval }),
          findWallet(data, latestCharge.walletId)?.name,
        )}
      >
        <CategoryAvatar category={getCategory(data, categoryId)} size="large" />
      </AmountHeader>
      {status === 'lapsed' && <Notice icon={CirclePause} message={t('recurring.subscriptions.lapsedMessage')} />}
      <Columns>
        <StatTile
          label={t(isActive ? 'recurring.subscriptions.nextCharge' : 'recurring.subscriptions.lastCharge')}
          value={formatDay(isActive ? nextChargeDate : latestCharge.localDate, 'short')}
        />
        <StatTile
          label={t('recurring.perYear')}
          value={<AmountText amountMinor={yearlyCostMinor} currency={currency} size="medium" fraction="auto" />}
        />
      </Columns>
      <PriceHistory subscription={subscription} />
      {isLedgerOwner(data) && <SubscriptionActions subscription={subscription} />}
      <PaymentHistory name={merchant} payments={charges} />
    </Screen>
  );
}
