import Clock from 'lucide-react-native/icons/clock';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, ProPill, RowGroup, Screen } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useRecordStoreState } from '@/storage';
import { useSyncNow, useSyncStatus } from '@/sync';
import { DeviceCloudDiagram } from '../components/DeviceCloudDiagram';
import { DiagnosticsRow } from '../components/DiagnosticsRow';
import { RefusedRecordList } from '../components/RefusedRecordList';
import { ReplacedDeviceCard } from '../components/ReplacedDeviceCard';
import { SignInAgainSheet } from '../components/SignInAgainSheet';
import { StorageNotices } from '../components/StorageNotices';
import { SummaryCard } from '../components/SummaryCard';
import { useSyncState, useSyncSummary } from '../hooks/useSyncSummary';
import { useProFeature } from '../pro/hooks/useProFeature';

function SyncDetails(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { lastSyncedAt } = useSyncStatus();
  const unsyncedCount = useRecordStoreState((state) => state.unsyncedCount);
  const { isUnlocked, openPro } = useProFeature('multiDeviceSync');

  return (
    <RowGroup>
      <ItemRow
        icon={Upload}
        title={t('account.sync.waiting')}
        subtitle={
          unsyncedCount > 0 ? t('account.sync.changeCount', { count: unsyncedCount }) : t('account.sync.noChanges')
        }
      />
      {lastSyncedAt !== undefined && (
        <ItemRow
          icon={Clock}
          title={t('account.sync.lastSync')}
          subtitle={t('account.sync.lastSyncTime', { time: formatInstant(lastSyncedAt) })}
        />
      )}
      <ItemRow
        icon={TabletSmartphone}
        title={t('account.sync.devices')}
        subtitle={t(isUnlocked ? 'account.sync.devicesPro' : 'account.sync.devicesFree')}
        trailing={!isUnlocked && <ProPill />}
        onPress={isUnlocked ? undefined : openPro}
      />
    </RowGroup>
  );
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const state = useSyncState();
  const { title, message, icon, tint } = useSyncSummary();
  const { refusedRecords } = useSyncStatus();
  const syncNow = useSyncNow();
  const [isSignInOpen, setIsSignInOpen] = useState(false);
  const hasFailed = state === 'failed' || state === 'stopped' || state === 'refused';

  const footer =
    state === 'signInExpired' ? (
      <Button label={t('account.signInAgain.action')} onPress={() => setIsSignInOpen(true)} />
    ) : (
      <Button
        label={t(hasFailed ? 'account.sync.retry' : 'account.sync.syncNow')}
        variant={hasFailed ? 'primary' : 'tonal'}
        isBusy={state === 'syncing'}
        isDisabled={state === 'offline'}
        onPress={syncNow}
      />
    );

  return (
    <Screen title={t('account.sync.title')} hasOfflineBanner={false} onRefresh={syncNow} footer={footer}>
      <SummaryCard illustration={<DeviceCloudDiagram icon={icon} tint={tint} />} title={title} message={message} />
      {state === 'stopped' && (
        <RowGroup>
          <DiagnosticsRow />
        </RowGroup>
      )}
      <StorageNotices />
      <ReplacedDeviceCard />
      {refusedRecords.length > 0 && <RefusedRecordList records={refusedRecords} />}
      <SyncDetails />
      <SignInAgainSheet isOpen={isSignInOpen} onClose={() => setIsSignInOpen(false)} />
    </Screen>
  );
}
