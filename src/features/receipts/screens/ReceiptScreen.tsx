import { findReceiptPath } from '@safi/core/account';
import { findInPartitions, type Transaction } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { EmptyMessage, IconButton, Screen, Skeleton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';
import { ReceiptMenu } from '../components/ReceiptMenu';
import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { useReceiptPhoto } from '../hooks/useReceiptPhoto';

function MissingReceipt({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('receipts.title')}>
      <EmptyMessage
        icon={onRetry ? CloudOff : ImageOff}
        tint="neutral"
        title={t('receipts.missingTitle')}
        message={t(onRetry ? 'receipts.unreachableHint' : 'receipts.missingMessage')}
        action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

function ReceiptViewer({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { files, mediaStore } = useServices();
  const canChange = canChangeTransaction(useAccountData(), transaction);
  const photo = useReceiptPhoto(transaction);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (photo.status === 'none' || photo.status === 'absent') return <MissingReceipt />;
  if (photo.status === 'unreachable') return <MissingReceipt onRetry={photo.retryDownload} />;

  async function sharePhoto(): Promise<void> {
    const path = findReceiptPath(transaction);
    const content = path && (await mediaStore.getFile(path));
    if (!content) throw new Error('no file exists at transaction.receiptPath');
    await files.shareFile({ name: `Receipt-${transaction.localDate}.jpg`, mimeType: 'image/jpeg', content });
  }

  const actions = (
    <>
      {photo.status === 'stored' && (
        <IconButton icon={Share} accessibilityLabel={t('common.actions.share')} onPress={sharePhoto} />
      )}
      {canChange && (
        <IconButton icon={Pencil} accessibilityLabel={t('receipts.change')} onPress={() => setIsMenuOpen(true)} />
      )}
    </>
  );

  return (
    <Screen
      title={t('receipts.title')}
      overline={transaction.merchant}
      backButton="close"
      actions={actions}
      isScrollable={false}
    >
      {'uri' in photo ? (
        <ZoomablePhoto key={photo.uri} uri={photo.uri} accessibilityLabel={t('receipts.photoLabel')} />
      ) : (
        <Skeleton className="flex-1" />
      )}
      <Text variant="caption" align="center">
        {photo.status === 'pending' && t('receipts.outcomes.pending')}
        {photo.status === 'stored' && t(photo.isBackedUp ? 'receipts.backedUpNote' : 'receipts.storageNote')}
      </Text>
      <ReceiptMenu
        transaction={transaction}
        hasPhoto
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onRemoved={() => navigation.goBack()}
      />
    </Screen>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const transaction = findInPartitions(useAccountData().transactions, route.params.transactionId);
  return transaction ? <ReceiptViewer transaction={transaction} /> : <MissingReceipt />;
}
