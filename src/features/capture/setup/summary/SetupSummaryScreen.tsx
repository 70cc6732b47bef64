import { getMonth } from '@safi/core/calendar';
import {
  resolveChoices,
  summarizeSetup,
  type SetupChoices,
  type SetupProposal,
  type SetupSummary,
} from '@safi/core/home';
import { useMemo, useState, type ReactNode } from 'react';

import { Button, Notice, Screen, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { AccountSheet } from './AccountSheet';
import { AccountsSection } from './AccountsSection';
import { BudgetSection } from './BudgetSection';
import { PaymentsSection } from './PaymentsSection';

interface SetupSummaryScreenProps {
  proposal: SetupProposal;
  edits: Partial<SetupChoices>;
  footnote: ReactNode;
  onEdit: (edits: Partial<SetupChoices>) => void;
  onSeparateCard: (last4: string) => void;
  onConfirm: (choices: SetupChoices, newTextCount: number) => Promise<void>;
}

function NewTextsNotice({ newTextCount, hasStoredTexts }: SetupSummary): ReactNode {
  const { t } = useTranslation();
  if (!hasStoredTexts) return null;
  return (
    <Notice
      tint="blue"
      message={newTextCount === 0 ? t('moneySetup.nothingNew') : t('moneySetup.newCount', { count: newTextCount })}
    />
  );
}

export function SetupSummaryScreen({
  proposal,
  edits,
  footnote,
  onEdit,
  onSeparateCard,
  onConfirm,
}: SetupSummaryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const [openWalletId, setOpenWalletId] = useState<string>();
  const choices = useMemo(() => resolveChoices(proposal, edits), [proposal, edits]);
  const summary = useMemo(() => summarizeSetup(proposal, choices), [proposal, choices]);
  const { accounts, textCount, startDate } = summary;
  const openLine = accounts.find(({ account }) => account.wallet.id === openWalletId);

  async function confirmSummary(): Promise<void> {
    // A debit card and a credit card read the same figure in opposite ways, so this answer cannot wait.
    const unansweredLine = accounts.find(({ question }) => question === 'cardKind');
    if (unansweredLine) setOpenWalletId(unansweredLine.account.wallet.id);
    else await onConfirm(choices, summary.newTextCount);
  }

  const footer = (
    <>
      <Button label={t('moneySetup.confirm')} onPress={confirmSummary} />
      {footnote || (
        <Text variant="caption" align="center">
          {t('moneySetup.notSaved')}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      testID="setupSummary"
      overline={
        proposal.hasReadTexts
          ? t('moneySetup.fromTexts', { count: textCount, month: formatMonth(getMonth(startDate)) })
          : t('moneySetup.fromHistory')
      }
      title={t('moneySetup.title')}
      hasOfflineBanner={false}
      footer={footer}
    >
      <NewTextsNotice {...summary} />
      <AccountsSection lines={accounts} mainCurrency={proposal.data.ledger.currency} onOpen={setOpenWalletId} />
      <PaymentsSection
        data={proposal.data}
        lines={summary.payments}
        paySchedule={choices.paySchedule}
        onChange={(paymentId, choice) => onEdit({ ...edits, payments: { ...edits.payments, [paymentId]: choice } })}
      />
      <BudgetSection
        proposal={proposal}
        summary={summary}
        choices={choices}
        onChange={(changes) => onEdit({ ...edits, ...changes })}
      />
      {openLine && (
        <AccountSheet
          line={openLine}
          lines={accounts}
          data={proposal.data}
          onChange={(choice) =>
            onEdit({ ...edits, accounts: { ...edits.accounts, [openLine.account.wallet.id]: choice } })
          }
          onSeparateCard={onSeparateCard}
          onClose={() => setOpenWalletId(undefined)}
        />
      )}
    </Screen>
  );
}
