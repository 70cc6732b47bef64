import { isLedgerOwner, listPrices } from '@safi/core/ledger';
import type { Rate } from '@safi/core/records';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Button, EmptyMessage, IconButton, ItemRow, RowGroupItem, Screen, ScreenList } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { PriceSummary } from '../components/PriceSummary';
import { RateSheet } from '../components/RateSheet';
import { useCorrectRates } from '../hooks/useCorrectRates';
import { useRateFormatter } from '../hooks/useRateFormatter';

export function RateHistoryScreen({ route: { params: pair } }: ScreenProps<'RateHistory'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();
  const { formatAssetName, formatPrice } = useRateFormatter();
  const commitWithUndo = useUndoableCommit();
  const correctRates = useCorrectRates(pair);
  const data = useAccountData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const prices = listPrices(data, pair);
  const canEdit = isLedgerOwner(data);

  async function deleteRate(rate: Rate): Promise<void> {
    const planChanges = await correctRates(() => [{ collection: 'rates', record: { ...rate, deleted: true } }]);
    if (planChanges) await commitWithUndo(planChanges, t('rates.removed'));
  }

  return (
    <Screen
      title={formatAssetName(pair.asset)}
      isScrollable={prices.length === 0}
      footer={canEdit && <Button label={t('rates.update')} onPress={() => setIsSheetOpen(true)} />}
    >
      {isSheetOpen && <RateSheet {...pair} onClose={() => setIsSheetOpen(false)} />}
      {prices.length === 0 ? (
        <EmptyMessage
          icon={Tag}
          tint="teal"
          scene="chart"
          title={t('rates.noPrice')}
          message={t('rates.missingMessage')}
        />
      ) : (
        <ScreenList
          data={prices}
          keyExtractor={({ rate }) => rate.id}
          ListHeaderComponent={<PriceSummary pair={pair} prices={prices} />}
          renderItem={({ item: { price, date, rate }, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === prices.length - 1}>
              <ItemRow
                title={formatPrice(price, pair.currency)}
                subtitle={formatDetails(formatDate(date), rate.source === 'alert' && t('rates.fromAlert'))}
                accessory={
                  canEdit && (
                    <IconButton
                      icon={Trash}
                      variant="plain"
                      color="secondary"
                      accessibilityLabel={t('rates.remove', { date: formatDate(date) })}
                      onPress={() => deleteRate(rate)}
                    />
                  )
                }
              />
            </RowGroupItem>
          )}
        />
      )}
    </Screen>
  );
}
