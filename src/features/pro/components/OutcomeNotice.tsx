import type { ReactNode } from 'react';

import { Notice } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { Tint } from '../../../theme';
import type { PurchaseOutcome } from '../services/purchaseController';

const OUTCOME_TINTS: Record<Exclude<PurchaseOutcome, 'succeeded'>, Tint> = {
  pending: 'blue',
  unverified: 'blue',
  cancelled: 'neutral',
  noPurchase: 'neutral',
  offline: 'amber',
  storeUnavailable: 'amber',
  otherAccount: 'amber',
  failed: 'red',
  restoreFailed: 'red',
  invalid: 'red',
};

export function OutcomeNotice({ outcome }: { outcome?: PurchaseOutcome }): ReactNode {
  const { t } = useTranslation();
  if (!outcome || outcome === 'succeeded') return null;
  return (
    <Notice
      title={t(`pro.outcomes.${outcome}.title`)}
      message={t(`pro.outcomes.${outcome}.message`)}
      tint={OUTCOME_TINTS[outcome]}
    />
  );
}
