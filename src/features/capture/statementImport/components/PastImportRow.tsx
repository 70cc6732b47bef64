import type { PastImport } from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePersonalAccountData } from '@/storage';
import { useImportActions } from '../hooks/useImportActions';

export function PastImportRow({ pastImport }: { pastImport: PastImport }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDetails } = useFormatter();
  const navigation = useAppNavigation();
  const { confirmUndoImport } = useImportActions();
  const { walletId, range, rowCount, waitingCount } = pastImport;
  const wallet = findWallet(usePersonalAccountData(), walletId);
  const isWaiting = waitingCount > 0;

  return (
    <ItemRow
      icon={isWaiting ? FileClock : FileCheck}
      tint={isWaiting ? 'amber' : 'green'}
      title={formatDateRange(range)}
      subtitle={formatDetails(
        wallet?.name,
        t('statementImport.rowCount', { count: rowCount }),
        isWaiting ? t('statementImport.history.waiting', { count: waitingCount }) : undefined,
      )}
      control={
        <IconButton
          icon={Undo2}
          accessibilityLabel={t('statementImport.history.undo')}
          onPress={() => confirmUndoImport(pastImport)}
        />
      }
      onPress={isWaiting ? () => navigation.navigate('ReviewInbox') : undefined}
    />
  );
}
