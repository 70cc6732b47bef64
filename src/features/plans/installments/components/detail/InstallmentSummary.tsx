import { findWallet } from '@safi/core/ledger';
import { isRefundSettlement, type InstallmentProgress } from '@safi/core/plans';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Divider, KeyValueRow, Notice, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { InstallmentTrack } from '../InstallmentTrack';
import { YearlyRateNote } from '../YearlyRateNote';

export function InstallmentSummary({ progress }: { progress: InstallmentProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = useAccountData();
  const { plan, status, remainingMinor, totalMinor } = progress;
  const { currency, principalMinor, feeMinor } = plan;
  const isRefunded = progress.installments.some(({ payment }) => isRefundSettlement(payment));

  return (
    <>
      {status === 'cancelled' && (
        <Notice
          icon={Trash2}
          title={t('installments.detail.cancelledTitle')}
          message={t('installments.detail.cancelledMessage')}
        />
      )}
      {isRefunded && (
        <Notice
          tint="green"
          icon={Undo2}
          title={t('installments.detail.refundedTitle')}
          message={t('installments.detail.refundedMessage')}
        />
      )}
      <Card className="gap-3">
        <View>
          <Text variant="caption">{t('installments.remaining')}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AmountText amountMinor={remainingMinor} currency={currency} size="large" hasCurrencyLabel isAnimated />
            {(status === 'completed' || status === 'refunded') && (
              <StatusPill tint="green" icon={Check} label={t(`installments.card.${status}`)} />
            )}
          </View>
        </View>
        <InstallmentTrack progress={progress} />
        <Divider />
        <View>
          <KeyValueRow label={t('installments.detail.wallet')} value={findWallet(data, plan.walletId)?.name} />
          <KeyValueRow label={t('installments.detail.price')} value={formatMoney(principalMinor, currency)} />
          {feeMinor > 0 && (
            <>
              <KeyValueRow label={t('installments.detail.fee')} value={formatMoney(feeMinor, currency)} />
              <KeyValueRow label={t('installments.detail.total')} value={formatMoney(totalMinor, currency)} isTotal />
            </>
          )}
        </View>
      </Card>
      <YearlyRateNote plan={plan} />
    </>
  );
}
