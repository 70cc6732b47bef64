import type { Wallet } from '@safi/core/records';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Globe from 'lucide-react-native/icons/globe';
import Inbox from 'lucide-react-native/icons/inbox';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { Button, Card, ItemRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useBalanceCheck } from '../../hooks/useBalanceCheck';
import { BalanceFixButtons } from './BalanceFixButtons';

/** Compares the wallet with the balance in its latest bank text. Renders nothing when there is none. */
export function BalanceCheckCard({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const check = useBalanceCheck(wallet);
  if (!check) return null;

  const statement = t('wallets.check.statement', {
    amount: formatMoney(check.bankBalanceMinor, wallet.currency),
    time: formatInstant(check.checkedAt),
  });
  if (check.status === 'matches') {
    return (
      <Card>
        <ItemRow isFlush icon={BadgeCheck} tint="green" title={t('wallets.check.matches')} subtitle={statement} />
      </Card>
    );
  }

  const isBankHigher = check.differenceMinor > 0;
  const amount = formatMoney(check.differenceMinor, wallet.currency, { sign: 'never' });
  const title = t(isBankHigher ? 'wallets.check.bankHasMore' : 'wallets.check.bankHasLess', { amount });
  if (check.status === 'waiting') {
    return (
      <Card className="gap-3">
        <ItemRow isFlush icon={Inbox} tint="blue" title={title} subtitle={t('wallets.check.waiting')} />
        <Button
          label={t('wallets.check.review')}
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('ReviewInbox')}
        />
      </Card>
    );
  }

  if (check.status === 'rateMissing') {
    return (
      <Card className="gap-3">
        <ItemRow isFlush icon={Globe} tint="amber" title={title} subtitle={t('wallets.check.rateMissing')} />
        <Button
          label={t('wallets.check.enterAmount')}
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('TransactionForm', { transactionId: check.unconvertedTransactionId })}
        />
      </Card>
    );
  }

  return (
    <Card className="gap-3">
      <ItemRow isFlush icon={Scale} tint="amber" title={title} subtitle={statement} />
      <Text variant="callout">
        {t('wallets.check.appeared', {
          start: formatInstant(check.appearedAfter),
          end: formatInstant(check.appearedBy),
        })}
      </Text>
      <BalanceFixButtons walletId={wallet.id} isBankHigher={isBankHigher} />
    </Card>
  );
}
