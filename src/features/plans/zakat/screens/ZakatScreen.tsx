import { calculateZakat } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { RowGroup, Screen, SectionHeader, Text } from '@/components';
import { MissingRates } from '@/features/transactions';
import { UnknownBalanceNotice } from '@/features/wallets';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { GoldPriceCard } from '../components/GoldPriceCard';
import { MetalSection } from '../components/MetalSection';
import { MoneyLineRow } from '../components/MoneyLineRow';
import { ReminderCard } from '../components/ReminderCard';
import { ZakatBreakdown } from '../components/ZakatBreakdown';
import { ZakatSummary } from '../components/ZakatSummary';

export function ZakatScreen(): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const calculation = calculateZakat(data, useToday());
  const { assetLines, metalLines, debtLine, goldPrice, missingRates } = calculation;

  return (
    <Screen title={t('zakat.title')}>
      <ZakatSummary calculation={calculation} />
      <UnknownBalanceNotice />
      <GoldPriceCard goldPrice={goldPrice} />
      <MissingRates pairs={missingRates.filter(({ asset }) => asset !== 'gold' || goldPrice)} />
      <SectionHeader title={t('zakat.sections.assets')} />
      <RowGroup>
        {assetLines.map((line) => (
          <MoneyLineRow key={line.name} line={line} />
        ))}
      </RowGroup>
      <MetalSection lines={metalLines} />
      <SectionHeader title={t('zakat.sections.debts')} />
      <RowGroup>
        <MoneyLineRow line={debtLine} />
      </RowGroup>
      <SectionHeader title={t('zakat.sections.breakdown')} />
      <ZakatBreakdown calculation={calculation} />
      {!data.ledger.isShared && <ReminderCard />}
      <Text variant="caption">{t('zakat.disclaimer')}</Text>
    </Screen>
  );
}
