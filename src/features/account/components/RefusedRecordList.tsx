import { getRecordPath, type StoredRecord } from '@safi/core/records';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flame from 'lucide-react-native/icons/flame';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentProps, ReactNode } from 'react';

import {
  IconButton,
  ItemRow,
  requestConfirmation,
  RowGroup,
  SectionHeader,
  showToast,
  Text,
  useIsOnline,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useDiscardRefusedRecord } from '@/sync';

const MAX_ROW_COUNT = 30;

type RecordDescription = Pick<ComponentProps<typeof ItemRow>, 'icon' | 'title'> & { detail?: string };

function useRecordDescription({ collection, record }: StoredRecord): RecordDescription {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatInstant, formatMoney } = useFormatter();

  switch (collection) {
    case 'transactions':
      return {
        icon: ReceiptText,
        title: record.merchant || record.note || t('account.records.transaction'),
        detail: formatDetails(formatMoney(record.amountMinor, record.currency), formatDay(record.localDate)),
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
  const discardRefusedRecord = useDiscardRefusedRecord();
  const isOnline = useIsOnline();

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.discard.title'),
      message: t('account.discard.message', { name: rowProps.title }),
      confirmLabel: t('account.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardRefusedRecord(storedRecord);
    showToast({ message: t('account.discard.done') });
  }

  return (
    <ItemRow
      {...rowProps}
      subtitle={formatDetails(storedRecord.record.deleted && t('account.records.deleted'), detail)}
      control={
        <IconButton
          testID="discardRefusedRecord"
          icon={Trash2}
          color="danger"
          accessibilityLabel={t('account.discard.action', { name: rowProps.title })}
          isDisabled={!isOnline}
          onPress={confirmAndDiscard}
        />
      }
    />
  );
}

export function RefusedRecordList({ records }: { records: readonly StoredRecord[] }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = records.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionHeader title={t('account.sync.refusedTitle')} />
      <RowGroup>
        {records.slice(0, MAX_ROW_COUNT).map((storedRecord) => (
          <RefusedRecordRow
            key={getRecordPath(storedRecord, storedRecord.record.createdBy)}
            storedRecord={storedRecord}
          />
        ))}
        {hiddenCount > 0 && <ItemRow title={t('account.sync.otherRefused')} value={String(hiddenCount)} />}
      </RowGroup>
      <Text variant="caption">{t('account.sync.refusedHelp')}</Text>
    </>
  );
}
