import { isAssetWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { getAssetPair, getPricedUnits } from '@safi/core/wallets';
import Equal from 'lucide-react-native/icons/equal';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { AmountText, ItemRow, RowGroup, Text } from '@/components';
import { RateRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useFormatQuantity } from '../../hooks/useFormatQuantity';
import { useWalletValuation } from '../../hooks/useWalletValuation';

/** Shows how an asset or a foreign balance is valued. Renders nothing for other wallets. */
export function WalletPrices({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const formatQuantity = useFormatQuantity();
  const { currency } = useAccountData().ledger;
  const { ledgerMinor } = useWalletValuation(wallet);
  const isForeign = wallet.currency !== currency;
  if (!isForeign && !isAssetWallet(wallet)) return null;

  const pricedUnits = getPricedUnits(wallet);
  return (
    <RowGroup>
      {wallet.type === 'gold' && pricedUnits !== wallet.units && (
        <ItemRow
          icon={Scale}
          tint="neutral"
          title={t('wallets.detail.pureGold')}
          subtitle={formatQuantity(wallet)}
          trailing={<Text variant="bodyStrong">{formatQuantity({ type: 'gold', units: pricedUnits })}</Text>}
        />
      )}
      {isAssetWallet(wallet) && <RateRow pair={getAssetPair(wallet)} />}
      {isForeign && <RateRow pair={{ asset: wallet.currency, currency }} />}
      {isForeign && ledgerMinor !== undefined && (
        <ItemRow
          icon={Equal}
          tint="blue"
          title={t('wallets.detail.worth')}
          trailing={<AmountText amountMinor={ledgerMinor} currency={currency} hasCurrencyLabel />}
        />
      )}
    </RowGroup>
  );
}
