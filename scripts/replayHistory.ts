import { getLocalDate, type Instant } from '@safi/core/calendar';
import {
  buildAlertContext,
  isSameLast4,
  isSenderInQuestion,
  listPairSuggestions,
  listPastCaptures,
  listWaitingCaptures,
} from '@safi/core/capture';
import { resolveChoices, listSetupSteps, proposeSetup, type SetupChoices, type SetupProposal } from '@safi/core/home';
import { getWalletBalance, type MemoryAccount } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import { listUnpaidCardBills } from '@safi/core/plans';
import { runTaskSync } from '@safi/core/primitives';
import { isLocalOnlyRecord, type AccountData, type Wallet } from '@safi/core/records';
import { z } from 'zod';

import { transformJsonLines } from './jsonLines';
import {
  createProAccount,
  formatTotals,
  isoInstantSchema,
  parseDecimal,
  receiveAlerts,
  replaySchema,
} from './replayAccount';

const historySchema = replaySchema.extend({
  installedAt: isoInstantSchema,
  answers: z
    .array(
      z.object({ last4: z.string().nullish(), creditLimit: z.string().optional(), balance: z.string().optional() }),
    )
    .default([]),
});
type History = z.infer<typeof historySchema>;

/** An answer with no digits is for the account that has none and states no balance. */
function enterAnswers(proposal: SetupProposal, answers: History['answers']): SetupChoices {
  const choices = resolveChoices(proposal);
  for (const { last4, creditLimit, balance } of answers) {
    const wallet = proposal.accounts.find(({ wallet: { last4: allDigits }, statedMinor }) =>
      last4
        ? allDigits.some((digits) => isSameLast4(digits, last4))
        : allDigits.length === 0 && statedMinor === undefined,
    )?.wallet;
    const choice = wallet && choices.accounts[wallet.id];
    if (!choice) continue;
    if (creditLimit) choice.creditLimitMinor = parseDecimal(creditLimit, wallet.currency, 'creditLimit');
    if (balance) choice.balanceMinor = parseDecimal(balance, wallet.currency, 'balance');
  }
  return choices;
}

function setUpAccount(history: History): MemoryAccount {
  const { installedAt, alerts, answers } = history;
  const account = createProAccount(history, installedAt);
  const data = account.getData();
  const pastAlerts = alerts.filter(({ receivedAt }) => receivedAt < installedAt);
  const captures = listPastCaptures(pastAlerts, buildAlertContext(data, undefined));
  const proposal = runTaskSync(proposeSetup(data, { captures }, installedAt));
  for (const planStep of listSetupSteps(proposal, enterAnswers(proposal, answers))) {
    account.commitChanges(planStep(account.getData(), installedAt), installedAt);
  }
  return account;
}

function formatBalance(data: AccountData, wallet: Wallet): string | null {
  const balanceMinor = getWalletBalance(data, wallet);
  return balanceMinor === undefined ? null : formatDecimal(balanceMinor, wallet.currency);
}

function countQuestions(data: AccountData, now: Instant): number {
  const questionKeys = listWaitingCaptures(data).map((capture) =>
    isSenderInQuestion(data, capture) ? capture.sender : capture.id,
  );
  return new Set(questionKeys).size + listPairSuggestions(data, now).length;
}

function listSyncedSenders(account: MemoryAccount): string[] {
  const syncedRecords = account.getRecords().filter((storedRecord) => !isLocalOnlyRecord(storedRecord));
  return [
    ...new Set(syncedRecords.flatMap(({ collection, record }) => (collection === 'captures' ? [record.sender] : []))),
  ];
}

transformJsonLines(historySchema, (history) => {
  const account = setUpAccount(history);
  const rules = account.getData().recurringRules;
  receiveAlerts(
    account,
    history.alerts.filter(({ receivedAt }) => receivedAt >= history.installedAt),
  );
  const data = account.getData();
  const now = history.alerts.at(-1)?.receivedAt ?? history.installedAt;
  const today = getLocalDate(now, data.ledger.timeZone);
  return {
    ...formatTotals(data),
    balances: data.wallets.filter(({ type }) => type !== 'cash').map((wallet) => formatBalance(data, wallet)),
    questionCount: countQuestions(data, now),
    recurringAmounts: rules.map(({ template: { kind, amountMinor, currency } }) =>
      formatDecimal(kind === 'income' ? amountMinor : -amountMinor, currency),
    ),
    cardBills: listUnpaidCardBills(data, today).map(({ totalMinor, wallet, dueDate }) => ({
      amount: formatDecimal(totalMinor, wallet.currency),
      dueDate,
    })),
    syncedSenders: listSyncedSenders(account),
  };
});
