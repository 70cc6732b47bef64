import { createLazyGetter } from '@safi/core/primitives';

import { MOBILE_OPERATORS, OPERATOR_SENDER_AFFIXES, type MobileOperator } from './data/mobileOperators';
import { getSenderKey } from './findInstitution';

const getOperatorIndex = createLazyGetter(() => {
  const index = new Map<string, MobileOperator>();
  const affixes = ['', ...OPERATOR_SENDER_AFFIXES.map(getSenderKey)];
  for (const operator of MOBILE_OPERATORS) {
    for (const key of operator.names.map(getSenderKey)) {
      for (const affix of affixes) index.set(key + affix, operator).set(affix + key, operator);
    }
  }
  return index;
});

/** Identifies a sender id such as "Vodafone", "ZainKSA" or "AD-du". */
export function findMobileOperator(sender: string): MobileOperator | undefined {
  return getOperatorIndex().get(getSenderKey(sender));
}
