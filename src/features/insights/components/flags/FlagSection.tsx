import type { Flag } from '@safi/core/insights';
import { canChangeTransaction } from '@safi/core/transactions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ItemRow, RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { FLAG_ICONS } from '../../flagIcons';
import { useFlagActions } from '../../hooks/useFlagActions';
import { useFlagText } from '../../hooks/useFlagText';
import { FlagSheet } from './FlagSheet';

const COLLAPSED_FLAG_COUNT = 3;

function FlagRow({ flag }: { flag: Flag }): ReactNode {
  const { t } = useTranslation();
  const { countAsRefund } = useFlagActions();
  const data = useAccountData();
  const text = useFlagText(flag);
  const [isOpen, setIsOpen] = useState(false);
  const { kind, transaction } = flag;
  const refundAction =
    kind === 'possibleRefund' && canChangeTransaction(data, transaction)
      ? { label: t('insights.flags.countAsRefund'), onPress: () => countAsRefund(transaction.id) }
      : undefined;

  return (
    <View>
      <ItemRow {...FLAG_ICONS[kind]} {...text} hasFullTitle hasChevron onPress={() => setIsOpen(true)} />
      {refundAction && (
        <View className="flex-row pb-2.5 pe-3.5 ps-16">
          <Button variant="tonal" size="small" {...refundAction} />
        </View>
      )}
      {isOpen && <FlagSheet flag={flag} refundAction={refundAction} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

export function FlagSection({ flags }: { flags: readonly Flag[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFlags = isExpanded ? flags : flags.slice(0, COLLAPSED_FLAG_COUNT);
  const toggle = {
    label: t(isExpanded ? 'insights.flags.showFewer' : 'common.actions.seeAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader
        title={t('insights.flags.title')}
        action={flags.length > COLLAPSED_FLAG_COUNT ? toggle : undefined}
      />
      <RowGroup>
        {visibleFlags.map((flag) => (
          <FlagRow key={`${flag.kind} ${flag.transaction.id}`} flag={flag} />
        ))}
        {flags.length === 0 && (
          <ItemRow
            icon={CircleCheck}
            tint="green"
            title={t('insights.flags.noneTitle')}
            subtitle={t('insights.flags.noneMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}
