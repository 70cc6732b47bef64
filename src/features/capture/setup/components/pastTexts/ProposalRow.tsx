import type { WalletProposal } from '@safi/core/capture';
import { listPaymentWallets } from '@safi/core/ledger';
import Clock from 'lucide-react-native/icons/clock';
import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, ItemRow, PickerSheet, StatusPill, WALLET_ICONS, type PickerOption } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

/** The `targetWalletId` of a proposal that creates and changes no wallet. */
export const NO_WALLET_ID = '';

interface ProposalRowProps {
  proposal: WalletProposal;
  targetWalletId: string;
  onChange: (targetWalletId: string) => void;
}

export function ProposalRow({ proposal, targetWalletId, onChange }: ProposalRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatLast4 } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { wallet, textCount, hasStatedBalance } = proposal;
  const linkableWallets = listPaymentWallets(usePersonalAccountData()).filter(
    ({ type, currency }) => type !== 'cash' && currency === wallet.currency,
  );

  const options: PickerOption[] = [
    { value: wallet.id, label: t('captureSetup.pastTexts.newWallet'), icon: Plus, tint: 'green' },
    ...linkableWallets.map(({ id, name }): PickerOption => ({
      value: id,
      label: t('captureSetup.pastTexts.sameAs', { name }),
      icon: Link2,
      tint: 'blue',
    })),
    { value: NO_WALLET_ID, label: t('captureSetup.pastTexts.noWallet'), icon: Clock, tint: 'neutral' },
  ];
  const selectedOption = options.find(({ value }) => value === targetWalletId);
  const otherDigits = wallet.last4.filter((digits) => !wallet.name.endsWith(digits));

  return (
    <>
      <ItemRow
        {...WALLET_ICONS[wallet.type]}
        title={wallet.name}
        subtitle={formatDetails(
          t('captureSetup.pastTexts.textCount', { count: textCount }),
          ...otherDigits.map(formatLast4),
        )}
        trailing={
          hasStatedBalance &&
          targetWalletId === wallet.id && (
            <AmountText amountMinor={wallet.openingBalanceMinor ?? 0} currency={wallet.currency} hasCurrencyLabel />
          )
        }
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      >
        <View className="flex-row">{selectedOption && <StatusPill {...selectedOption} />}</View>
      </ItemRow>
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={wallet.name}
        options={options}
        value={targetWalletId}
        onSelect={onChange}
      />
    </>
  );
}
