import { getPairKey, type RatePair } from '@safi/core/ledger';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { RateRow } from './RateRow';

/** Asks once for each distinct pair. */
export function MissingRates({ pairs }: { pairs: readonly RatePair[] }): ReactNode {
  const { t } = useTranslation();
  if (pairs.length === 0) return null;
  const pairsByKey = new Map(pairs.map((pair) => [getPairKey(pair.asset, pair.currency), pair]));
  return (
    <RowGroup>
      {[...pairsByKey].map(([key, pair]) => (
        <RateRow key={key} pair={pair} missingReason={t('plans.missingRate')} />
      ))}
    </RowGroup>
  );
}
