import { countDaysBetween, getLocalDate } from '@safi/core/calendar';
import type { Gap } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import type { BalanceStatus } from '@safi/core/wallets';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useFormatter, useTimeZone, useTranslation } from '@/i18n';
import { useToday } from '@/session';

interface BalanceCaption {
  icon: LucideIcon;
  label: string;
  /** Set for a verdict on the balance, and absent for a plain fact. */
  color?: 'warning' | 'income';
}

export function useDescribeGap({ type, currency }: Wallet): (gap: Gap) => string {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  return ({ amountMinor }) => {
    const amount = formatAmount(amountMinor, currency, { sign: 'never' });
    if (type === 'cash') return t(amountMinor < 0 ? 'wallets.gap.cashOut' : 'wallets.gap.cashIn', { amount });
    return t(amountMinor < 0 ? 'wallets.gap.out' : 'wallets.gap.in', { amount });
  };
}

/** Returns the one line that says most about the wallet's balance, if there is anything to say. */
export function useBalanceCaption(wallet: Wallet, status: BalanceStatus): BalanceCaption | undefined {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDetails, formatPercent } = useFormatter();
  const describeGap = useDescribeGap(wallet);
  const timeZone = useTimeZone();
  const today = useToday();
  const { gaps, credit, matchesBank, observation } = status;

  if (gaps[0]) {
    const label = gaps.length === 1 ? describeGap(gaps[0]) : t('wallets.gap.count', { count: gaps.length });
    return { icon: TriangleAlert, color: 'warning', label: credit?.limitRise ? t('wallets.limit.riseTitle') : label };
  }
  if (credit?.needsLimit && observation)
    return { icon: TriangleAlert, color: 'warning', label: t('wallets.unknown.limitTitle') };
  if (credit?.availableMinor !== undefined) {
    const label = formatDetails(
      t('wallets.status.available', { amount: formatAmount(credit.availableMinor, wallet.currency) }),
      credit.usedRatio !== undefined && t('wallets.status.usedLimit', { percent: formatPercent(credit.usedRatio) }),
    );
    return { icon: Gauge, label };
  }
  if (matchesBank) return { icon: ShieldCheck, color: 'income', label: t('wallets.status.matches') };
  if (observation?.kind === 'cardStatement') {
    const date = formatDate(getLocalDate(observation.observedAt, timeZone), 'short');
    return { icon: FileText, label: t('wallets.status.fromStatement', { date }) };
  }
  if (observation?.kind !== 'user' || wallet.type !== 'cash') return undefined;
  const count = countDaysBetween(getLocalDate(observation.observedAt, timeZone), today);
  return { icon: Scale, label: count > 0 ? t('wallets.status.counted', { count }) : t('wallets.status.countedToday') };
}
