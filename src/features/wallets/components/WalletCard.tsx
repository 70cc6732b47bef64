import { getLocalDate } from '@safi/core/calendar';
import { isAssetWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { getInstitution } from '@safi/core/reference';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { WALLET_ICONS } from '@/components';
import { useFormatter, useTimeZone, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useBalanceCheck } from '../hooks/useBalanceCheck';
import { useFormatQuantity } from '../hooks/useFormatQuantity';
import { useWalletTint } from '../hooks/useWalletTint';
import { useWalletValuation } from '../hooks/useWalletValuation';
import { WalletCardFace, type WalletCardFaceProps } from './WalletCardFace';

/** The payment card of a wallet in the active ledger, with its balance and the result of the balance check. */
export function WalletCard({
  wallet,
  ...cardProps
}: { wallet: Wallet } & Pick<WalletCardFaceProps, 'className' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDay, formatDetails, formatName, formatTime } = useFormatter();
  const formatQuantity = useFormatQuantity();
  const timeZone = useTimeZone();
  const today = useToday();
  const { amountMinor } = useWalletValuation(wallet);
  const check = useBalanceCheck(wallet);
  const tint = useWalletTint(wallet);
  const { name, type, currency, last4 } = wallet;

  function getStatus(): WalletCardFaceProps['status'] {
    if (isAssetWallet(wallet)) return { icon: WALLET_ICONS[type].icon, label: formatQuantity(wallet) };
    if (!check) {
      const institution = getInstitution(wallet.institutionId ?? '');
      return institution && { icon: WALLET_ICONS[type].icon, label: formatName(institution) };
    }
    if (check.status === 'waiting') return { icon: Inbox, label: t('wallets.check.waitingShort') };
    if (check.status !== 'matches') {
      const amount = formatAmount(check.differenceMinor, currency, { sign: 'never' });
      return { icon: TriangleAlert, label: t('wallets.check.differsShort', { amount }) };
    }
    const date = getLocalDate(check.checkedAt, timeZone);
    const time = date === today ? formatTime(check.checkedAt) : formatDay(date, 'short');
    return { icon: BadgeCheck, label: formatDetails(t('wallets.check.matches'), time) };
  }

  return (
    <WalletCardFace
      name={name}
      type={type}
      currency={currency}
      last4={last4[0]}
      balanceMinor={amountMinor}
      status={getStatus()}
      tint={tint}
      {...cardProps}
    />
  );
}
