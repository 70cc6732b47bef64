import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import type { Tint } from '@/theme';
import type { PurchaseOutcome } from '../services/purchaseController';
import { StatusCard } from './StatusCard';

type UnsuccessfulOutcome = Exclude<PurchaseOutcome, 'succeeded'>;

const OUTCOME_ICONS: Record<UnsuccessfulOutcome, { icon: LucideIcon; tint: Tint }> = {
  pending: { icon: Hourglass, tint: 'blue' },
  unverified: { icon: ShieldCheck, tint: 'blue' },
  cancelled: { icon: Undo2, tint: 'neutral' },
  noPurchase: { icon: SearchX, tint: 'neutral' },
  offline: { icon: CloudOff, tint: 'amber' },
  signInExpired: { icon: KeyRound, tint: 'amber' },
  storeUnavailable: { icon: Store, tint: 'amber' },
  otherAccount: { icon: UserRound, tint: 'amber' },
  failed: { icon: CircleAlert, tint: 'red' },
  restoreFailed: { icon: CloudOff, tint: 'red' },
  invalid: { icon: CircleAlert, tint: 'red' },
};

export function OutcomeCard({ outcome }: { outcome: UnsuccessfulOutcome }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      {...OUTCOME_ICONS[outcome]}
      title={t(`pro.outcomes.${outcome}.title`)}
      message={t(`pro.outcomes.${outcome}.message`)}
    />
  );
}
