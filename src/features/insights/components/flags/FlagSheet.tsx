import type { Flag } from '@safi/core/insights';
import type { ReactNode } from 'react';

import { Button, RowGroup, Sheet, Text, type Action } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFlagActions } from '../../hooks/useFlagActions';
import { useFlagText } from '../../hooks/useFlagText';

interface FlagSheetProps {
  flag: Flag;
  refundAction?: Action;
  onClose: () => void;
}

export function FlagSheet({ flag, refundAction, onClose }: FlagSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setMerchantNormal } = useFlagActions();
  const text = useFlagText(flag);
  const { kind, transaction, earlier } = flag;
  const { merchant } = transaction;

  return (
    <Sheet isOpen onClose={onClose} {...text}>
      <Text variant="callout">{t(`insights.flags.explanations.${kind}`)}</Text>
      <RowGroup>
        <TransactionRow transaction={transaction} hasDate />
        {earlier && <TransactionRow transaction={earlier} hasDate />}
      </RowGroup>
      {refundAction && <Button {...refundAction} />}
      {kind === 'priceRise' && (
        <Button
          label={t('insights.flags.openSubscription')}
          onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: flag.subscription.id })}
        />
      )}
      {merchant !== undefined && (
        <>
          <Button variant="tonal" label={t('insights.normal.mark')} onPress={() => setMerchantNormal(merchant, true)} />
          <Text variant="caption" align="center">
            {t('insights.normal.hint', { merchant })}
          </Text>
        </>
      )}
    </Sheet>
  );
}
