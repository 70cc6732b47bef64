import { getNetWorth, getNetWorthTrend, groupWallets, listMissingRates, listWalletSections } from '@safi/core/wallets';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Fragment, useMemo, type ReactNode } from 'react';

import { AmountText, ItemRow, Notice, RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useNow } from '@/session';
import { useAccountData } from '@/storage';
import { UnknownBalanceNotice } from '../balance/UnknownBalanceNotice';
import { WalletRow } from '../WalletRow';
import { NetWorthSummary } from './NetWorthSummary';
import { ProPreviewCard } from './ProPreviewCard';

export function WalletsOverview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const now = useNow();
  const { netWorth, trend, missingRates, sections } = useMemo(
    () => ({
      netWorth: getNetWorth(data, now),
      trend: getNetWorthTrend(data, now),
      missingRates: listMissingRates(data, now),
      sections: listWalletSections(data, now),
    }),
    [data, now],
  );
  const { archived } = groupWallets(data);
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
      <UnknownBalanceNotice />
      {sections.map(({ name, wallets, totalMinor }) => (
        <Fragment key={name}>
          <SectionHeader
            title={t(`wallets.sections.${name}`)}
            trailing={totalMinor > 0 && <AmountText amountMinor={totalMinor} currency={currency} />}
          />
          <RowGroup>
            {wallets.map((wallet) => (
              <WalletRow key={wallet.id} wallet={wallet} isUnderOwedHeader={name === 'owed'} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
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
