import { getRecordPath, type StoredRecord } from '@safi/core/records';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flame from 'lucide-react-native/icons/flame';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentProps, ReactNode } from 'react';

import { ListCard, ListRow, MoneyText, SectionHeader, Text } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';

const MAX_ROW_COUNT = 30;

type RecordDescription = Pick<ComponentProps<typeof ListRow>, 'icon' | 'title' | 'trailing'> & { detail?: string };

function useRecordDescription({ collection, record }: StoredRecord): RecordDescription {
  const { t } = useTranslation();
  const { formatDay, formatInstant } = useFormatter();

  switch (collection) {
    case 'transactions':
      return {
        icon: ReceiptText,
        title: record.merchant || record.note || t('account.records.transaction'),
        detail: formatDay(record.localDate),
        trailing: <MoneyText amountMinor={record.amountMinor} currency={record.currency} hasCurrencyLabel />,
      };
    case 'captures':
      return { icon: MessageSquareText, title: t('account.records.capture'), detail: formatInstant(record.receivedAt) };
    case 'wallets':
      return { icon: Wallet, title: record.name, detail: t(`common.walletTypes.${record.type}`) };
    case 'budgets':
      return { icon: Target, title: t('account.records.budget') };
    case 'activeDays':
      return { icon: Flame, title: t('account.records.activeDay'), detail: formatDay(record.id) };
    case 'users':
    case 'ledgers':
      return { icon: Settings, title: t('account.records.settings') };
    default:
      return { icon: FilePen, title: ('name' in record && record.name) || t('account.records.other') };
  }
}

function RefusedRecordRow({ storedRecord }: { storedRecord: StoredRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const { detail, ...rowProps } = useRecordDescription(storedRecord);
  return (
    <ListRow
      {...rowProps}
      subtitle={formatDetails(storedRecord.record.deleted && t('account.records.deleted'), detail)}
    />
  );
}

export function RefusedRecordList({ records }: { records: readonly StoredRecord[] }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = records.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionHeader title={t('account.sync.refusedTitle')} />
      <ListCard>
        {records.slice(0, MAX_ROW_COUNT).map((storedRecord) => (
          <RefusedRecordRow
            key={getRecordPath(storedRecord, storedRecord.record.createdBy)}
            storedRecord={storedRecord}
          />
        ))}
        {hiddenCount > 0 && <ListRow title={t('account.sync.otherRefused')} value={String(hiddenCount)} />}
      </ListCard>
      <Text variant="caption">{t('account.sync.refusedHelp')}</Text>
    </>
  );
}
