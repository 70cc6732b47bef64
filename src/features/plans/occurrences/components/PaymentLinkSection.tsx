import { planAnswerOccurrence, planRejectPayment, suggestOccurrence, type OccurrenceAnswer } from '@safi/core/capture';
import { isLedgerOwner } from '@safi/core/ledger';
import { findInstallmentProgress, findRule, isBuiltFromOccurrence } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Link2 from 'lucide-react-native/icons/link-2';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { Button, ItemRow, Notice, RowGroup } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

function LinkSuggestion({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  const occurrence = suggestOccurrence(useAccountData(), transaction);
  if (!occurrence) return null;
  const { name, dueDate } = occurrence;
  const saveAnswer = (verdict: OccurrenceAnswer['verdict'], message: string): Promise<unknown> =>
    commitWithUndo(
      (data) => planAnswerOccurrence(data, { transactionId: transaction.id, occurrence, verdict }, clock.getNow()),
      message,
    );
  return (
    <Notice
      tint="amber"
      icon={Link2}
      title={t('recurring.link.suggestionTitle', { name })}
      message={t('recurring.link.suggestionMessage', { date: formatDate(dueDate) })}
      action={{
        label: t('recurring.link.confirm'),
        onPress: () => saveAnswer('same', t('recurring.link.linked', { name })),
      }}
      onDismiss={() => saveAnswer('separate', t('transactions.linking.keptSeparate', { name }))}
    />
  );
}

/** Shows the rule or installment plan that `transaction` pays, or offers the occurrence that it appears to pay. */
export function PaymentLinkSection({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();
  const { id, link } = transaction;
  const canChange = isLedgerOwner(data) && canChangeTransaction(data, transaction);
  if (link?.dueDate === undefined) return canChange && <LinkSuggestion transaction={transaction} />;

  const rule = findRule(data, link.id);
  const source = rule ?? findInstallmentProgress(data, link.id)?.plan;
  if (!source) return null;

  const unlinkButton = canChange && !isBuiltFromOccurrence(transaction) && (
    <Button
      variant="tonal"
      size="small"
      label={t('recurring.link.unlink')}
      onPress={() =>
        commitWithUndo(
          (latestData) => planRejectPayment(latestData, id, clock.getNow()),
          t('recurring.link.unlinked', { name: source.name }),
        )
      }
    />
  );

  return (
    <RowGroup>
      <ItemRow
        icon={rule ? Repeat : CalendarClock}
        tint={rule ? 'purple' : 'orange'}
        title={source.name}
        subtitle={t('recurring.link.dueOn', { date: formatDate(link.dueDate) })}
        control={unlinkButton}
        hasChevron={!unlinkButton}
        onPress={() =>
          rule
            ? navigation.navigate('RuleDetail', { ruleId: link.id })
            : navigation.navigate('InstallmentDetail', { planId: link.id })
        }
      />
    </RowGroup>
  );
}
