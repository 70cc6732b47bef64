import { planActiveDay, type Gap } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { planPostGap, type CreditStatus, type GapPosting } from '@safi/core/wallets';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';

import { Button, Card, Columns, ItemRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useDescribeGap } from '../../hooks/useBalanceCaption';

interface GapCardProps {
  wallet: Wallet;
  gap: Gap;
  credit: CreditStatus | undefined;
  hasExplanation: boolean;
  onEnterLimit: () => void;
}

/** An unexplained change of the balance, with one tap to post it. */
export function GapCard({ wallet, gap, credit, hasExplanation, onEnterLimit }: GapCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatter();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  const describeGap = useDescribeGap(wallet);
  const amount = formatMoney(gap.amountMinor, wallet.currency, { sign: 'never' });

  function postGap(kind: GapPosting['kind']): Promise<void> {
    const note = kind === 'entry' ? t('wallets.gap.entryName') : undefined;
    const now = clock.getNow();
    return commitWithUndo(
      (data) => [
        ...planPostGap(data, { walletId: wallet.id, gapId: gap.id, kind, note }, now),
        ...planActiveDay(data, now),
      ],
      t(kind === 'entry' ? 'wallets.gap.added' : 'wallets.gap.ignored', { amount }),
    );
  }

  const isOutflow = gap.amountMinor < 0;
  const inflowLabel = t(credit ? 'wallets.gap.addRepayment' : 'wallets.gap.addIncome');
  if (credit?.limitRise?.gap.id === gap.id) {
    return (
      <Card className="gap-3">
        <ItemRow
          isFlush
          icon={Gauge}
          tint="amber"
          title={t('wallets.limit.riseTitle')}
          subtitle={t('wallets.limit.riseMessage', { amount })}
        />
        <Columns>
          <Button label={t('wallets.limit.enterNew')} size="small" onPress={onEnterLimit} />
          <Button label={inflowLabel} variant="tonal" size="small" onPress={() => postGap('entry')} />
        </Columns>
      </Card>
    );
  }

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={isOutflow ? ArrowUpRight : ArrowDownLeft}
        tint="amber"
        title={describeGap(gap)}
        subtitle={t('wallets.gap.between', { start: formatInstant(gap.startAt + 1), end: formatInstant(gap.endAt) })}
      />
      {hasExplanation && <Text variant="callout">{t('wallets.gap.explanation')}</Text>}
      <Columns>
        <Button
          label={isOutflow ? t('wallets.gap.addExpense') : inflowLabel}
          size="small"
          onPress={() => postGap('entry')}
        />
        <Button label={t('wallets.gap.ignore')} variant="tonal" size="small" onPress={() => postGap('adjustment')} />
      </Columns>
    </Card>
  );
}
