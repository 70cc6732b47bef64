import {
  EARLIEST_SHARING_INSTANT,
  findSharingChoice,
  hasSharedMerchantHistory,
  planSharingStep,
} from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';

import { ItemRow, PickerSheet } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData } from '@/storage';
import { requestWithdrawal } from './requestWithdrawal';

const MODES = [
  { value: 'wallet', isShared: undefined, icon: Wallet, tint: 'neutral' },
  { value: 'shared', isShared: true, icon: Users, tint: 'purple' },
  { value: 'private', isShared: false, icon: Lock, tint: 'green' },
] as const;

interface MerchantSharingRowProps {
  sharedLedgerId: string;
  merchant: string;
  /** The time of the first transaction that a new choice decides. Default: now. */
  startAt?: Instant;
}

export function MerchantSharingRow({ sharedLedgerId, merchant: name, startAt }: MerchantSharingRowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const data = usePersonalAccountData();
  const commitWithUndo = useUndoableCommit('personal');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const key = { sharedLedgerId, kind: 'merchant', targetId: name } as const;
  const lastStep = findSharingChoice(data, key)?.steps.at(-1);
  const mode = MODES.find(({ isShared }) => isShared === lastStep?.isShared) ?? MODES[0];

  async function selectMode(selectedValue: string): Promise<void> {
    const isShared = MODES.find(({ value }) => value === selectedValue)?.isShared;
    const changeAt = startAt ?? clock.getNow();
    const isStopping = isShared === false && hasSharedMerchantHistory(data, key, changeAt);
    const withdrawsPast = isStopping && (await requestWithdrawal(t, t('household.stop.message', { name })));
    if (withdrawsPast === undefined) return;
    const step = { isShared, startAt: withdrawsPast ? EARLIEST_SHARING_INSTANT : changeAt };
    await commitWithUndo(
      (latestData) => [planSharingStep(latestData, key, step)],
      t('household.sheet.saved', { name }),
    );
  }

  return (
    <>
      <ItemRow
        icon={Store}
        tint="teal"
        title={t('household.merchant.row', { name })}
        subtitle={t(`household.merchant.${mode.value}`)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={name}
        subtitle={t(startAt === undefined ? 'household.merchant.laterHint' : 'household.merchant.hint')}
        options={MODES.map(({ value, icon, tint }) => ({ value, icon, tint, label: t(`household.merchant.${value}`) }))}
        value={mode.value}
        onSelect={selectMode}
      />
    </>
  );
}
