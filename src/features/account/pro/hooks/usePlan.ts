import { getPlanStatus, hasPro, type PlanStatus } from '@safi/core/account';
import { getLocalDate } from '@safi/core/calendar';
import type { Entitlement } from '@safi/core/records';

import { useFormatter, useTranslation } from '@/i18n';
import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';

interface Plan {
  kind: PlanStatus['kind'];
  isPro: boolean;
  subscription: Entitlement['subscription'];
  /** One translated line, such as the renewal date. */
  summary: string;
}

export function usePlan(): Plan {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const data = usePersonalAccountData();
  const now = useNow();
  const status = getPlanStatus(data, now);
  const summary =
    status.kind === 'free'
      ? t('pro.plan.free')
      : t(`pro.plan.${status.kind}`, { date: formatDate(getLocalDate(status.endsAt, data.ledger.timeZone), 'long') });
  return { kind: status.kind, isPro: hasPro(data, now), subscription: data.entitlement?.subscription, summary };
}
