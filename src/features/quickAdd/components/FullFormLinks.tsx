import type { EntryKind } from '@safi/core/transactions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components';
import { useTranslation } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { resetQuickAdd } from '../quickAddStore';

function openFullForm(type: EntryKind): void {
  resetQuickAdd();
  navigationRef.navigate('TransactionForm', { type });
}

/** For an empty draft. Once there is text, each row opens the same fields. */
export function FullFormLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-my-2 flex-row flex-wrap justify-between gap-x-6">
      <LinkButton icon={SquarePen} label={t('quickAdd.fullForm')} onPress={() => openFullForm('expense')} />
      <LinkButton icon={ArrowLeftRight} label={t('quickAdd.transfer')} onPress={() => openFullForm('transfer')} />
    </View>
  );
}
