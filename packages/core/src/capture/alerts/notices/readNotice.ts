import { getLocalDate } from '@safi/core/calendar';
import type { AlertNotice } from '@safi/core/records';

import type { Alert, RejectionReason } from '../alert';
import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAnyCue } from '../analysis/readSentences';
import type { SenderIdentity } from '../classification/identifySender';
import { assignDefined, readMerchant } from '../fields/buildParsedAlert';
import { getCountryDateOrder } from '../fields/dateCandidates';
import { resolveTime } from '../fields/resolveTime';
import { selectShop } from '../fields/selectCounterparty';
import { isStatedBefore } from '../rules/wordingConditions';
import { findDueDate, findLabelledDateIndex } from './findDueDate';
import { listFigures, type Figure, type FigureRole } from './listFigures';

interface NoticeSource {
  alert: Alert;
  analysis: AlertAnalysis;
  sender: SenderIdentity;
  figures: readonly Figure[];
}

const isOffer = isStatedBefore(['promotion'], ['reminder', 'balance', 'limit', 'future']);

function findFigure({ figures }: NoticeSource, role: FigureRole): Figure | undefined {
  return figures.find((figure) => figure.role === role);
}

function readDueDate({ alert, analysis, sender }: NoticeSource): AlertNotice['dueDate'] {
  const today = getLocalDate(alert.receivedAt, sender.timeZone);
  const dateOrder = alert.dateOrder ?? getCountryDateOrder(sender.bankCountry);
  return findDueDate(analysis.tokens, today, dateOrder);
}

/** False for a bill or an installment that a card will pay. */
function isCardDebt({ analysis: { allCues }, sender }: NoticeSource): boolean {
  if (hasAnyCue(allCues, ['loan', 'planned'])) return false;
  return allCues.has('creditCard') || (sender.institutionKind === 'bank' && !allCues.has('bill'));
}

function readCardStatement(source: NoticeSource): AlertNotice | undefined {
  const { alert, analysis, sender } = source;
  const { allCues, accounts, tokens } = analysis;
  const due = findFigure(source, 'due');
  const statedMinimum = findFigure(source, 'minimum');
  const dueDate = readDueDate(source);
  const isStatement = allCues.has('statement') || statedMinimum !== undefined;
  const isAboutCard = allCues.has('card') ? !allCues.has('debitCard') : statedMinimum && allCues.has('due');
  const isOtherDebt = sender.institutionKind === 'bnpl' || (!isStatement && !isCardDebt(source));
  if (!isAboutCard || isOtherDebt || !(isStatement || dueDate)) return undefined;

  const balance = source.figures.find(({ role, labels }) => role === 'balance' && !labels.has('available'));
  const payment = allCues.has('due') ? findFigure(source, 'unlabelled') : undefined;
  const total =
    findFigure(source, 'total') ??
    (balance && hasAnyCue(balance.labels, ['total', 'statement']) ? balance : (due ?? balance ?? payment));
  // Beside a statement's total, a smaller "amount due" is the minimum.
  const minimum = statedMinimum ?? (due && total && due.money.amountMinor < total.money.amountMinor ? due : undefined);
  if (!total && !minimum && !dueDate) return undefined;
  return {
    kind: 'cardStatement',
    last4: (
      accounts.find(({ isCard, last4 }) => isCard && last4) ??
      accounts.find(({ last4, side }) => last4 && side !== 'from')
    )?.last4?.digits,
    isCreditCard: true,
    // "Cr" marks a total in the user's favour.
    total: total && {
      ...total.money,
      amountMinor: (total.sign === '+' ? -1 : 1) * Math.abs(total.money.amountMinor) || 0,
    },
    minimum: minimum?.money,
    dueDate,
    availableLimit: findFigure(source, 'availableLimit')?.money,
    creditLimit: findFigure(source, 'creditLimit')?.money,
    occurredAt: resolveTime(tokens, alert, sender, findLabelledDateIndex(tokens, 'statement'))?.occurredAt,
  };
}

function readDueNotice(source: NoticeSource): AlertNotice | undefined {
  const { alert, analysis, sender } = source;
  if (sender.institutionKind !== 'bnpl' && !analysis.allCues.has('loan')) return undefined;
  const total =
    source.figures.find(({ role }) => role === 'due' || role === 'unlabelled') ?? findFigure(source, 'total');
  const dueDate = readDueDate(source);
  if (!total?.money.amountMinor || !dueDate) return undefined;
  const merchant = readMerchant(alert.text, selectShop(alert.text, analysis, sender.userCountry));
  return { kind: 'dueNotice', total: total.money, dueDate, merchant };
}

function readBalance(source: NoticeSource): AlertNotice | undefined {
  const { alert, analysis, sender, figures } = source;
  const { accounts, allCues, tokens } = analysis;
  const [last4, otherLast4] = new Set(accounts.flatMap((account) => account.last4?.digits ?? []));
  const [stated, otherBalance] = figures.filter(({ role }) => role === 'balance');
  // A mobile operator states a balance too, and a list of accounts states several.
  if ((last4 === undefined && !sender.institutionId) || (otherLast4 && otherBalance)) return undefined;
  if (hasAnyCue(allCues, ['planned', 'loan', 'savingsPot', 'unit'])) return undefined;
  // A statement's closing balance is from an earlier day.
  if (allCues.has('statement') && stated?.labels.has('total')) return undefined;

  const isCreditCard = hasAnyCue(allCues, ['creditCard', 'creditLimit']) || undefined;
  // A credit card's plain "balance" is its debt at some banks and its available credit at others.
  const available = figures.find(({ role, labels }) => role === 'balance' && labels.has('available'));
  const balance = (available ?? (isCreditCard ? undefined : stated))?.money;
  const availableLimit = findFigure(source, 'availableLimit')?.money;
  // In "raised from 5,000 to 8,000", the limit is the second amount.
  const limitIndex = figures.findIndex(({ role }) => role === 'creditLimit');
  const creditLimit = figures[figures[limitIndex]?.labels.has('from') ? limitIndex + 1 : limitIndex]?.money;
  if (!balance && !availableLimit && !creditLimit) return undefined;
  const occurredAt = resolveTime(tokens, alert, sender)?.occurredAt;
  return { kind: 'balance', last4, isCreditCard, balance, availableLimit, creditLimit, occurredAt };
}

/** Returns what a text that was rejected for `reason` states about an account, a card's bill or an installment. */
export function readNotice(
  alert: Alert,
  analysis: AlertAnalysis,
  sender: SenderIdentity,
  reason: RejectionReason,
): AlertNotice | undefined {
  if ((reason !== 'balance' && reason !== 'reminder') || sender.kind === 'person' || isOffer(analysis))
    return undefined;
  const source = { alert, analysis, sender, figures: listFigures(analysis, sender.localCurrencies) };
  const fields = readCardStatement(source) ?? readDueNotice(source) ?? readBalance(source);
  if (!fields) return undefined;
  const notice: AlertNotice = { kind: fields.kind };
  assignDefined(notice, { ...fields, institutionId: sender.institutionId });
  return notice;
}
