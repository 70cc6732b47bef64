import { useEffect, type ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { ActivePlanView } from '../components/ActivePlanView';
import { OfferView } from '../components/OfferView';
import { WelcomeView } from '../components/WelcomeView';
import { usePlan } from '../hooks/usePlan';
import { usePurchases } from '../hooks/usePurchases';

export function ProScreen({ route, navigation }: ScreenProps<'Pro'>): ReactNode {
  const { isPro } = usePlan();
  const { operation, outcome, dismissOutcome } = usePurchases();
  const feature = route.params?.feature;

  useEffect(() => () => dismissOutcome(), [dismissOutcome]);

  if (outcome === 'succeeded') return <WelcomeView feature={feature} onContinue={() => navigation.goBack()} />;
  // The entitlement can arrive before the operation ends.
  return isPro && !operation ? <ActivePlanView /> : <OfferView feature={feature} />;
}
