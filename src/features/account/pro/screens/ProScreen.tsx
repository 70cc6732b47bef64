import { useEffect, useState, type ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { ActivePlanView } from '../components/ActivePlanView';
import { OfferView } from '../components/OfferView';
import { WelcomeView } from '../components/WelcomeView';
import { usePlan } from '../hooks/usePlan';
import { usePurchases } from '../hooks/usePurchases';

export function ProScreen({ route, navigation }: ScreenProps<'Pro'>): ReactNode {
  const { isPro } = usePlan();
  const [wasProWhenOpened] = useState(isPro);
  const { outcome, dismissOutcome } = usePurchases();
  const feature = route.params?.feature;

  useEffect(() => () => dismissOutcome(), [dismissOutcome]);

  if (isPro && wasProWhenOpened) return <ActivePlanView />;
  // The server's answer and the synced entitlement arrive in either order.
  if (isPro || outcome === 'succeeded') return <WelcomeView feature={feature} onContinue={() => navigation.goBack()} />;
  return <OfferView feature={feature} />;
}
