import { getNetWorth, getNetWorthTrend, groupWallets, listMissingRates } from '@safi/core/wallets';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useMemo, type ReactNode } from 'react';

import { ItemRow, Notice, RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useNow } from '@/session';
import { useAccountData } from '@/storage';
import { WalletRow } from '../WalletRow';
import { NetWorthSummary } from './NetWorthSummary';
import { ProPreviewCard } from './ProPreviewCard';
import { WalletCarousel } from './WalletCarousel';

export function WalletsOverview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const now = useNow();
  const { netWorth, trend, missingRates } = useMemo(
    () => ({
      netWorth: getNetWorth(data, now),
      trend: getNetWorthTrend(data, now),
      missingRates: listMissingRates(data, now),
    }),
    [data, now],
  );
  const { accounts, cashAndAssets, archived } = groupWallets(data);
  const { currency } = data.ledger;
  const openRates = (): void => navigation.navigate('Rates');

  return (
    <>
      <NetWorthSummary netWorth={netWorth} trend={trend} currency={currency} />
      {missingRates.length > 0 && (
        <Notice
          tint="amber"
          title={t('rates.missingCount', { count: missingRates.length })}
          message={t('rates.missingMessage')}
          action={{ label: t('rates.enterRates'), onPress: openRates }}
        />
      )}
      {accounts.length > 0 && <WalletCarousel wallets={accounts} />}
      {cashAndAssets.length > 0 && (
        <>
          <SectionHeader title={t('wallets.cashAndAssets')} />
          <RowGroup>
            {cashAndAssets.map((wallet) => (
              <WalletRow key={wallet.id} wallet={wallet} />
            ))}
          </RowGroup>
        </>
      )}
      {netWorth.lockedHoldings.length > 0 && <ProPreviewCard netWorth={netWorth} currency={currency} />}
      <RowGroup>
        <ItemRow icon={ArrowLeftRight} tint="teal" title={t('rates.title')} hasChevron onPress={openRates} />
        {archived.length > 0 && (
          <ItemRow
            icon={Archive}
            tint="neutral"
            title={t('wallets.archive.title')}
            value={String(archived.length)}
            hasChevron
            onPress={() => navigation.navigate('ArchivedWallets')}
          />
        )}
      </RowGroup>
    </>
  );
}
