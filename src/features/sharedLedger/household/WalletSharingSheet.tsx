import { getPayPeriod } from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { Button, DateTimeInput, Notice, RowGroup, Sheet, SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { PrivacyNotice } from './PrivacyNotice';
import { useWalletSharing } from './useWalletSharing';

interface WalletSharingSheetProps {
  data: AccountData;
  wallet: Wallet;
  onClose: () => void;
}

export function WalletSharingSheet({ data, wallet, onClose }: WalletSharingSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { sharing, saveSharing, withdrawPast } = useWalletSharing(data.ledger.id, wallet);
  const [draft, setDraft] = useState({
    ...sharing,
    sharesSpending: sharing.sharesSpending || !sharing.sharesIncome,
    startDate: sharing.startDate ?? getPayPeriod(data, today).startDate,
  });

  async function saveDraft(): Promise<void> {
    if (await saveSharing(draft)) onClose();
  }

  return (
    <Sheet
      isOpen
      title={wallet.name}
      subtitle={t('household.sheet.subtitle', { name: data.ledger.name })}
      onClose={onClose}
      footer={<Button label={t('common.actions.save')} onPress={saveDraft} />}
    >
      {withdrawPast && (
        <Notice
          tint="blue"
          message={t('household.stop.kept')}
          action={{ label: t('household.stop.withdraw'), onPress: () => withdrawPast().then(onClose) }}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon={ShoppingBag}
          tint="blue"
          title={t('household.sheet.spending')}
          subtitle={t('household.sheet.spendingHint')}
          value={draft.sharesSpending}
          onChange={(sharesSpending) => setDraft({ ...draft, sharesSpending })}
        />
        <SwitchRow
          icon={HandCoins}
          tint="green"
          title={t('household.sheet.income')}
          subtitle={t('household.sheet.incomeHint')}
          value={draft.sharesIncome}
          onChange={(sharesIncome) => setDraft({ ...draft, sharesIncome })}
        />
        {wallet.type !== 'cash' && (
          <SwitchRow
            icon={Users}
            tint="purple"
            title={t('household.joint')}
            subtitle={t('household.sheet.jointHint')}
            value={draft.isJoint}
            onChange={(isJoint) => setDraft({ ...draft, isJoint })}
          />
        )}
      </RowGroup>
      <DateTimeInput
        mode="date"
        label={t('household.sheet.startDate')}
        value={draft.startDate}
        maximumDate={today}
        onChange={(startDate) => setDraft({ ...draft, startDate })}
      />
      <PrivacyNotice data={data} />
    </Sheet>
  );
}
