import { canSplitWithPeople, findShareSummary } from '@safi/core/transactions';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { ItemRow, RowGroup, SectionHeader } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import type { SectionProps } from '../components/sectionProps';
import { ShareQuestionCard } from './ShareQuestionCard';
import { OwnShareRow, ShareRow } from './ShareRows';
import { ShareSheet } from './ShareSheet';

/** Offers to split a purchase, or lists who has paid. A person's row opens their debt. */
export function SharesSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = findShareSummary(data, transaction);
  const canSplit = canSplitWithPeople(data, transaction);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      {!summary && canSplit && (
        <RowGroup>
          <ItemRow
            icon={Users}
            tint="teal"
            title={t('shares.title')}
            subtitle={t('shares.hint')}
            hasChevron
            onPress={openSheet}
          />
        </RowGroup>
      )}
      {summary && (
        <>
          <SectionHeader
            title={t('shares.title')}
            action={canSplit ? { label: t('common.actions.edit'), onPress: openSheet } : undefined}
          />
          <RowGroup>
            <OwnShareRow transaction={transaction} amountMinor={summary.ownMinor} />
            {summary.people.map(({ debtId, debt, amountMinor, remainingMinor, status }, index) => (
              <ShareRow
                key={debtId}
                name={debt?.name}
                index={index + 1}
                title={debt?.name ?? t('shares.removedPerson')}
                subtitle={t(`shares.statuses.${status}`, {
                  amount: formatMoney(remainingMinor, (debt ?? transaction).currency),
                })}
                subtitleStatus={status === 'settled' ? { icon: Check, color: 'income' } : undefined}
                amountMinor={amountMinor}
                currency={transaction.currency}
                onPress={debt && (() => navigation.push('DebtDetail', { debtId }))}
              />
            ))}
          </RowGroup>
          {canSplit && <ShareQuestionCard transaction={transaction} />}
        </>
      )}
      {isSheetOpen && <ShareSheet transaction={transaction} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
