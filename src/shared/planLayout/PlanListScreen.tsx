import { isLedgerOwner } from '@safi/core/ledger';
import type { PlanCollection } from '@safi/core/plans';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyMessage, IconButton, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { PLAN_ICONS } from './planIcons';

const ILLUSTRATIONS = {
  goals: { ...PLAN_ICONS.goal, scene: 'progress' },
  debts: { ...PLAN_ICONS.debt, scene: 'list' },
  circles: { ...PLAN_ICONS.circle, scene: 'calendar' },
} as const;

/** Shows `children`, or the first-use state while `collection` is empty. */
export function PlanListScreen({
  collection,
  onAdd,
  children,
}: PropsWithChildren<{ collection: PlanCollection; onAdd: () => void }>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const syncNow = useSyncNow();
  const addAction = isLedgerOwner(data) ? { label: t(`${collection}.add`), onPress: onAdd } : undefined;
  return (
    <Screen
      title={t(`${collection}.title`)}
      actions={addAction && <IconButton icon={Plus} accessibilityLabel={addAction.label} onPress={onAdd} />}
      onRefresh={syncNow}
    >
      {data[collection].length > 0 ? (
        children
      ) : (
        <EmptyMessage
          {...ILLUSTRATIONS[collection]}
          title={t(`${collection}.emptyTitle`)}
          message={t(addAction ? `${collection}.emptyMessage` : 'plans.ownerOnly')}
          action={addAction}
        />
      )}
    </Screen>
  );
}
