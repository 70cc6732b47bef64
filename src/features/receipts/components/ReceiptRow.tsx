import type { Transaction } from '@safi/core/records';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';

import { Button, ItemRow, ProPill, Skeleton } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useReceiptActions } from '../hooks/useReceiptActions';
import { useReceiptPhoto } from '../hooks/useReceiptPhoto';
import { ReceiptMenu } from './ReceiptMenu';

const THUMBNAIL_STYLE = { width: 38, height: 50, borderRadius: 8 };

export function ReceiptRow({ transaction, canChange }: { transaction: Transaction; canChange: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isUnlocked, openPro } = useProFeature('receipts');
  const photo = useReceiptPhoto(transaction);
  const { savePhoto } = useReceiptActions(transaction);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  const openViewer = (): void => navigation.navigate('Receipt', { transactionId: transaction.id });

  if (photo.status === 'loading')
    return <ItemRow title={t('receipts.title')} leading={<Skeleton className="h-[50px] w-[38px]" />} />;

  if (photo.status === 'pending') {
    return (
      <ItemRow
        icon={CircleAlert}
        tint="amber"
        title={t('receipts.title')}
        subtitle={t('receipts.pendingHint')}
        control={
          <Button
            size="small"
            variant="tonal"
            label={t('common.actions.retry')}
            onPress={() => savePhoto(photo.photoId)}
          />
        }
        onPress={openViewer}
      />
    );
  }

  if (photo.status === 'unreachable') {
    return (
      <ItemRow
        icon={CloudOff}
        tint="neutral"
        title={t('receipts.title')}
        subtitle={t('receipts.unreachableHint')}
        control={
          <Button size="small" variant="tonal" label={t('common.actions.retry')} onPress={photo.retryDownload} />
        }
      />
    );
  }

  if (photo.status === 'stored') {
    return (
      <ItemRow
        title={t('receipts.title')}
        subtitle={t(photo.isBackedUp ? 'receipts.backedUpHint' : 'receipts.storedHint')}
        leading={<Image source={{ uri: photo.uri }} resizeMethod="resize" style={THUMBNAIL_STYLE} />}
        hasChevron
        onPress={openViewer}
      />
    );
  }

  return (
    <>
      {photo.status === 'absent' ? (
        <ItemRow
          icon={Smartphone}
          tint="neutral"
          title={t('receipts.absentTitle')}
          subtitle={t(canChange ? 'receipts.absentHint' : 'receipts.absentMemberHint')}
          hasChevron={canChange}
          onPress={canChange ? openMenu : undefined}
        />
      ) : (
        <ItemRow
          icon={Camera}
          tint="blue"
          title={t('receipts.add')}
          subtitle={t('receipts.addHint')}
          trailing={isUnlocked ? undefined : <ProPill />}
          hasChevron
          onPress={isUnlocked ? openMenu : openPro}
        />
      )}
      <ReceiptMenu
        transaction={transaction}
        hasPhoto={photo.status === 'absent'}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
