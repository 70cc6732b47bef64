import { getCurrencyLabel } from '@safi/core/reference';
import { findMissingRate } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components';
import { RateSheet } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData, usePersonalAccountData } from '@/storage';
import type { CardSectionProps } from './cardProps';

export function MissingRateNotice({ capture, review: { transaction } }: CardSectionProps): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useAppNavigation();
  const data = usePersonalAccountData();
  const isPersonalLedgerActive = useAccountData().ledger.id === data.ledger.id;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pair = transaction && findMissingRate(data, transaction);
  if (!pair) return null;

  // RateSheet writes to the active ledger. From a shared ledger, the user enters the billed amount instead.
  function openRateEntry(): void {
    if (isPersonalLedgerActive) setIsSheetOpen(true);
    else navigation.navigate('CaptureEdit', { captureId: capture.id });
  }

  return (
    <>
      <Notice
        tint="amber"
        message={t('inbox.card.rateMissing', {
          asset: getCurrencyLabel(pair.asset, language),
          currency: getCurrencyLabel(pair.currency, language),
        })}
        action={{ label: t('transactions.detail.enterRate'), onPress: openRateEntry }}
      />
      {isSheetOpen && <RateSheet {...pair} date={transaction.localDate} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
