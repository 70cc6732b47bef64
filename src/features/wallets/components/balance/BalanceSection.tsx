import { isCardKindUnknown, isLedgerOwner } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import Gauge from 'lucide-react-native/icons/gauge';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { Button, Card, ItemRow, LinkButton } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { CardKindQuestion } from '../../cards/CardKindQuestion';
import { CashCountPrompt } from '../../cashCount/CashCountPrompt';
import { useBalanceStatus } from '../../hooks/useBalanceStatus';
import { CorrectBalanceSheet } from './CorrectBalanceSheet';
import { CreditLimitSheet } from './CreditLimitSheet';
import { GapCard } from './GapCard';

const INITIAL_GAP_COUNT = 2;

/** Asks for an unknown balance or limit, lists the open gaps, or confirms that the wallet matches the bank. */
export function BalanceSection({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatter();
  const data = useAccountData();
  const canEdit = isLedgerOwner(data);
  const { observation, matchesBank, gaps, credit } = useBalanceStatus(wallet);
  const [openSheet, setOpenSheet] = useState<'balance' | 'limit'>();
  const [gapCount, setGapCount] = useState(INITIAL_GAP_COUNT);
  const closeSheet = (): void => setOpenSheet(undefined);
  const asksForLimit = canEdit && credit?.needsLimit === true;
  if (isCardKindUnknown(data, wallet)) return <CardKindQuestion wallet={wallet} />;

  return (
    <>
      {asksForLimit && (
        <Card className="gap-3">
          <ItemRow
            isFlush
            icon={Gauge}
            tint="blue"
            title={t('wallets.unknown.limitTitle')}
            subtitle={t('wallets.unknown.limitMessage', {
              amount: formatMoney(credit.availableMinor ?? 0, wallet.currency),
            })}
          />
          <Button label={t('wallets.unknown.addLimit')} size="small" onPress={() => setOpenSheet('limit')} />
        </Card>
      )}
      {!observation && !asksForLimit && (
        <Card className="gap-3">
          <ItemRow
            isFlush
            icon={Scale}
            tint="blue"
            title={t(credit ? 'wallets.unknown.owedTitle' : 'wallets.unknown.title')}
            subtitle={t('wallets.unknown.message')}
          />
          <Button label={t('wallets.unknown.addBalance')} size="small" onPress={() => setOpenSheet('balance')} />
        </Card>
      )}
      {wallet.type === 'cash' && <CashCountPrompt walletId={wallet.id} />}
      {gaps.slice(0, gapCount).map((gap, index) => (
        <GapCard
          key={gap.id}
          wallet={wallet}
          gap={gap}
          credit={credit}
          hasExplanation={index === 0}
          onEnterLimit={() => setOpenSheet('limit')}
        />
      ))}
      {gaps.length > gapCount && (
        <LinkButton
          label={t('wallets.gap.showAll', { total: gaps.length })}
          className="self-center"
          onPress={() => setGapCount(Infinity)}
        />
      )}
      {matchesBank && observation && (
        <Card>
          <ItemRow
            isFlush
            icon={ShieldCheck}
            tint="green"
            title={t('wallets.status.matches')}
            subtitle={t(credit ? 'wallets.status.bankSaidOwed' : 'wallets.status.bankSaid', {
              amount: formatMoney(observation.amountMinor, wallet.currency, { sign: credit ? 'never' : 'negative' }),
              time: formatInstant(observation.observedAt),
            })}
          />
        </Card>
      )}
      {openSheet === 'balance' && <CorrectBalanceSheet wallet={wallet} onClose={closeSheet} />}
      {openSheet === 'limit' && <CreditLimitSheet wallet={wallet} limitRise={credit?.limitRise} onClose={closeSheet} />}
    </>
  );
}
