import { planCardKind } from '@safi/core/capture';
import type { Wallet } from '@safi/core/records';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { Button, Card, Columns, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';

/** Asks what no text of `wallet` has shown: whether its stated balance is money or available credit. */
export function CardKindQuestion({ wallet: { id, last4 } }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatLast4 } = useFormatter();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  const saveAnswer = (cardKind: 'credit' | 'prepaid'): Promise<void> =>
    commitWithUndo((data) => planCardKind(data, { id, cardKind }, clock.getNow()), t('common.states.saved'));

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={CreditCard}
        tint="amber"
        title={t('cards.kind.question', { digits: formatLast4(last4[0] ?? '') })}
        subtitle={t('cards.kind.reason')}
      />
      <Columns>
        <Button variant="tonal" size="small" label={t('cards.kind.debit')} onPress={() => saveAnswer('prepaid')} />
        <Button variant="tonal" size="small" label={t('cards.kind.credit')} onPress={() => saveAnswer('credit')} />
      </Columns>
    </Card>
  );
}
