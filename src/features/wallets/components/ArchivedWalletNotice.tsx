import { findArchivedWallet } from '@safi/core/capture';
import type { Capture, Draft } from '@safi/core/records';
import { planSetArchived } from '@safi/core/wallets';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData } from '@/storage';

/** Offers to restore the archived wallet that `capture` belongs to. Renders nothing for any other text. */
export function ArchivedWalletNotice({ capture }: { capture: Draft<Capture> }): ReactNode {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit('personal');
  const wallet = findArchivedWallet(usePersonalAccountData(), capture);
  if (!wallet) return null;

  const { id, name } = wallet;
  const restoreWallet = (): Promise<void> =>
    commitWithUndo((data) => planSetArchived(data, id, false), t('wallets.archive.restored', { name }));
  return (
    <Notice
      icon={Archive}
      tint="blue"
      message={t('wallets.archive.textArrived', { name })}
      action={{ label: t('wallets.archive.restoreNamed', { name }), onPress: restoreWallet }}
    />
  );
}
