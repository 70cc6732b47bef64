import { hasSharingChoice } from '@safi/core/account';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useAccountData } from '@/storage';
import { HouseholdQuestionCard } from './HouseholdQuestionCard';

const dismissedLedgerIds = defineLocalValue('dismissedSharingPrompts', z.array(z.string()), []);

/** For a shared Home: invites the user to share, and after that asks what the shared transactions leave open. */
export function HouseholdPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { value: dismissedIds, isLoaded, updateValue } = useLocalValue(dismissedLedgerIds, data.profile.id);
  const { id: ledgerId, isShared } = data.ledger;
  if (!isShared) return null;
  if (hasSharingChoice(data, ledgerId)) return <HouseholdQuestionCard data={data} />;
  if (!isLoaded || dismissedIds.includes(ledgerId)) return null;

  return (
    <Notice
      tint="blue"
      icon={Zap}
      title={t('household.prompt.title')}
      message={t('household.prompt.message')}
      action={{
        label: t('household.prompt.action'),
        onPress: () => navigation.navigate('SharedLedgerDetail', { ledgerId }),
      }}
      onDismiss={() => updateValue((ledgerIds) => [...ledgerIds, ledgerId])}
    />
  );
}
