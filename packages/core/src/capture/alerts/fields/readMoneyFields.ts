import { WORD_LIKE_CURRENCY_CODES, type TextSpan } from '@safi/core/language';
import { MAX_AMOUNT_MINOR, type Money } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { AmountRole, ClassifiedAmount } from '../analysis/assignRoles';
import { collectLabelTags } from '../analysis/collectLabelTags';
import { isWordLikeCode } from '../analysis/findCurrency';
import { getRangeSpan, isInRange, isProperNoun } from '../tokens/token';
import { ARABIC_NATIONALITY, MULTIPLIER } from '../vocabulary/functionWords';
import { resolveMoney, type ResolvedMoney } from './resolveMoney';

interface MoneyField extends ResolvedMoney {
  span: TextSpan;
}

export interface MoneyFields {
  amount: MoneyField;
  billed?: MoneyField;
  fee?: MoneyField;
  balance?: MoneyField;
  availableLimit?: MoneyField;
  creditLimit?: MoneyField;
  /** The text has another amount that could be the transaction's. */
  hasCompetingAmount: boolean;
}

/** Returns the currencies that can settle a missing or ambiguous one: first those of the text, then the local ones. */
function listLikelyCurrencies(
  { tokens, names, remarkIndexes }: AlertAnalysis,
  localCurrencies: readonly string[],
): string[] {
  const stated = tokens
    .filter(
      ({ currencies }, index) =>
        currencies?.length === 1 && !remarkIndexes.has(index) && !names.some((name) => isInRange(name, index)),
    )
    .map(({ currencies }) => currencies?.[0] ?? '');
  return [...stated.filter((code) => !WORD_LIKE_CURRENCY_CODES.has(code)), ...localCurrencies];
}

/** True when the text may hold a currency or a multiplier for `amount` that the vocabulary lacks. */
function hasUnreadQualifier({ tokens, cues }: AlertAnalysis, amount: ClassifiedAmount): boolean {
  const next = tokens[amount.lastIndex + 1];
  const unknownWord = next?.kind === 'word' && next.tags.length === 0 ? next.text : '';
  if (amount.currencies.length === 0)
    return unknownWord !== '' || cues.has('foreign') || isWordLikeCode(tokens[amount.firstIndex - 1]);
  return MULTIPLIER.test(unknownWord) || (amount.currencies.length > 1 && ARABIC_NATIONALITY.test(unknownWord));
}

/** True when the code in `amount` can also be a word: "try 800", "COFFEE CUP 12.50". */
function hasAmbiguousCode({ tokens }: AlertAnalysis, { firstIndex, lastIndex }: ClassifiedAmount): boolean {
  const index = isWordLikeCode(tokens[firstIndex]) ? firstIndex : lastIndex;
  return isWordLikeCode(tokens[index]) && (tokens[index]?.letterCase !== 'upper' || isProperNoun(tokens[index - 1]));
}

function isSameMoney(first: Money, second: Money | undefined): boolean {
  return first.currency === second?.currency && first.amountMinor === second.amountMinor;
}

/** Adds a fee and its tax. The span is that of the first. */
function sumFees(fees: readonly MoneyField[]): MoneyField | undefined {
  const [firstFee] = fees;
  if (!firstFee) return undefined;
  const { currency } = firstFee.money;
  const amountMinor = sumBy(fees, ({ money }) => (money.currency === currency ? money.amountMinor : 0));
  return amountMinor <= MAX_AMOUNT_MINOR ? { ...firstFee, money: { amountMinor, currency } } : undefined;
}

/** Some receipts call the available credit "credit limit", so the whole limit counts only beside another figure. */
function findCreditLimit({ tokens, amounts, allCues }: AlertAnalysis): ClassifiedAmount | undefined {
  if (!allCues.has('creditLimit') || !allCues.has('available')) return undefined;
  return amounts.find(({ role, firstIndex }, index) => {
    const labels = collectLabelTags(tokens, firstIndex, (amounts[index - 1]?.lastIndex ?? -1) + 1);
    return role === 'limit' && labels.has('creditLimit') && !labels.has('available');
  });
}

/** The returned function gives undefined for a missing or malformed amount. */
export function createMoneyReader(
  analysis: AlertAnalysis,
  localCurrencies: readonly string[],
): (mention: ClassifiedAmount | undefined) => MoneyField | undefined {
  const { tokens, amounts } = analysis;
  const hasOpenCurrency = amounts.some(({ currencies }) => currencies.length !== 1);
  const likelyCurrencies = hasOpenCurrency ? listLikelyCurrencies(analysis, localCurrencies) : localCurrencies;

  return (mention) => {
    if (!mention) return undefined;
    const isAccountFigure = mention.role === 'balance' || mention.role === 'limit';
    // The balance after a foreign card purchase is in the card's currency.
    const isLocal = isAccountFigure && mention.currencies.length === 0 && analysis.allCues.has('card');
    const resolved = resolveMoney(mention, isLocal ? localCurrencies : likelyCurrencies);
    if (!resolved) return undefined;
    const { amountMinor, currency } = resolved.money;
    const money = isAccountFigure && mention.sign === '-' ? { amountMinor: 0 - amountMinor, currency } : resolved.money;
    const isCodeCertain = localCurrencies.includes(currency) || !hasAmbiguousCode(analysis, mention);
    return {
      money,
      isCertain: resolved.isCertain && isCodeCertain && !hasUnreadQualifier(analysis, mention),
      span: getRangeSpan(tokens, mention),
    };
  };
}

/** Returns undefined when the selected amount is zero or malformed. */
export function readMoneyFields(analysis: AlertAnalysis, localCurrencies: readonly string[]): MoneyFields | undefined {
  const { amounts, selection } = analysis;
  const readField = createMoneyReader(analysis, localCurrencies);
  function readRole(role: AmountRole): MoneyField[] {
    const fields: MoneyField[] = [];
    for (const mention of amounts) {
      const field = mention.role === role && mention !== selection?.amount && readField(mention);
      if (field) fields.push(field);
    }
    return fields;
  }

  const selected = readField(selection?.amount);
  if (!selection || !selected?.money.amountMinor) return undefined;
  const alternatives = selection.alternatives.map(readField).filter((field) => field !== undefined);
  const converted = [...readRole('billed'), ...alternatives].find(
    (field) => field.money.amountMinor > 0 && field.money.currency !== selected.money.currency,
  );
  const isLocalFirst = converted !== undefined && selected.money.currency === localCurrencies[0];
  // A foreign amount that is stated second is the price of a purchase, but what the payee of a transfer receives.
  const isPayout = isLocalFirst && analysis.cues.has('transfer');
  const [original, billed] = isLocalFirst && !isPayout ? [converted, selected] : [selected, converted];
  const amount = isLocalFirst ? { ...original, isCertain: false } : original;
  const fee = sumFees(readRole('fee'));
  const charged = (billed ?? amount).money;
  const total = { ...charged, amountMinor: charged.amountMinor + (fee?.money.amountMinor ?? 0) };
  const hasCompetingAmount = alternatives.some(
    ({ money }) => ![amount.money, billed?.money, total].some((known) => isSameMoney(money, known)),
  );
  const creditLimit = findCreditLimit(analysis);
  return {
    amount,
    billed: isPayout ? undefined : billed,
    fee,
    balance: readRole('balance')[0],
    availableLimit: readField(amounts.find((mention) => mention.role === 'limit' && mention !== creditLimit)),
    creditLimit: readField(creditLimit),
    hasCompetingAmount,
  };
}
