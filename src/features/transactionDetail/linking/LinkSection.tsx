import { planSeparateEntry } from '@safi/core/capture';
import { canChangeTransaction, listJoinedEntries, listRecordLinkKinds } from '@safi/core/transactions';
import Link2 from 'lucide-react-native/icons/link-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { Button, ItemRow, RowGroup } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import type { SectionProps } from '../components/sectionProps';

/** Lists the entries that were joined to `transaction`, and opens the picker for another link. */
export function LinkSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();
  if (!canChangeTransaction(data, transaction) || listRecordLinkKinds(transaction).length === 0) return null;

  function separateEntry(entryId: string): Promise<void> {
    return commitWithUndo((latestData) => planSeparateEntry(latestData, entryId), t('transactions.linking.separated'));
  }

  return (
    <RowGroup>
      {listJoinedEntries(data, transaction.id).map(({ id, merchant, amountMinor, currency, localDate }) => (
        <ItemRow
          key={id}
          icon={PenLine}
          title={merchant ?? t('transactions.linking.joinedEntry')}
          subtitle={formatDetails(formatMoney(amountMinor, currency), formatDay(localDate))}
          control={
            <Button variant="tonal" size="small" label={t('recurring.link.unlink')} onPress={() => separateEntry(id)} />
          }
        />
      ))}
      <ItemRow
        icon={Link2}
        tint="blue"
        title={t('transactions.linking.action')}
        subtitle={t('transactions.linking.actionHint')}
        hasChevron
        onPress={() => navigation.navigate('LinkTransaction', { transactionId: transaction.id })}
      />
    </RowGroup>
  );
}
