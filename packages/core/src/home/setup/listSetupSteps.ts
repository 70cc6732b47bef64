import { planBudget } from '@safi/core/budgets';
import { getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { listIngestSteps, listWaitingCaptures, planPreviewedImport, type CommitStep } from '@safi/core/capture';
import { changeSchedule } from '@safi/core/ledger';
import { planTrackPayment } from '@safi/core/plans';
import { findInPartitions, type AccountData, type RecordChange } from '@safi/core/records';

import { assignChainedTexts, planAccounts } from './accountChoices';
import type { SetupChoices, SetupProposal } from './setup';
import { isWalletIncluded, summarizeSetup, type AccountLine, type PaymentLine } from './summarizeSetup';

/** The target is planned after the schedule, because it is an amount per period of that schedule. */
function planSettings(data: AccountData, choices: SetupChoices, targetMinor: number, today: LocalDate): RecordChange[] {
  const { autoPost, paySchedule } = choices;
  const ledger = changeSchedule(data, paySchedule, today);
  const changes = planBudget({ ...data, ledger }, { limitMinor: targetMinor }, today);
  if (autoPost !== data.profile.autoPost) changes.push({ collection: 'users', record: { ...data.profile, autoPost } });
  if (ledger !== data.ledger) changes.push({ collection: 'ledgers', record: ledger });
  return changes;
}

/** Gives a line's past payments the category that its rule got. */
function planPastCategories(data: AccountData, { payment, choice }: PaymentLine): RecordChange[] {
  const { categoryId } = choice.rule.template;
  return payment.charges.flatMap(({ id }): RecordChange[] => {
    const transaction = findInPartitions(data.transactions, id);
    const isChanged = categoryId !== payment.categoryId && transaction?.categoryId === payment.categoryId;
    return isChanged ? [{ collection: 'transactions', record: { ...transaction, categoryId } }] : [];
  });
}

function listStatementSteps({ statement }: SetupProposal, accounts: readonly AccountLine[]): CommitStep[] {
  if (!statement || !isWalletIncluded(accounts, statement.target.wallet.id)) return [];
  return [(data, now) => planPreviewedImport(data, statement, now)];
}

/**
 * Returns the commits of "Looks right": the wallets, rules and target, then the history.
 * A statement's rows come first, because an interrupted set-up cannot read their file again.
 */
export function listSetupSteps(proposal: SetupProposal, choices: SetupChoices): CommitStep[] {
  const { newTexts, targetMinor, ...summary } = summarizeSetup(proposal, choices);
  const payments = summary.payments.filter(({ choice }) => choice.isIncluded);

  function planRecords(data: AccountData, now: Instant): RecordChange[] {
    return [
      ...planSettings(data, choices, targetMinor, getLocalDate(now, data.ledger.timeZone)),
      ...planAccounts(data, proposal.accounts, choices.accounts, now),
      ...payments.flatMap(({ payment, choice }) => planTrackPayment(data, { payment, ...choice }, now)),
    ];
  }

  return [
    ...listStatementSteps(proposal, summary.accounts),
    planRecords,
    ...listIngestSteps({
      walletIdByCaptureId: assignChainedTexts(summary.accounts),
      newTexts,
      waitingCaptures: listWaitingCaptures(proposal.data),
      bankPatterns: proposal.bankPatterns,
    }),
    (data) => payments.flatMap((line) => planPastCategories(data, line)),
  ];
}
