import type { Money } from '../money';
import type { TextSpan } from '../text';
import type { AlertAnalysis } from './analyzeAlert';
import type { AmountRole, RoledAmount } from './assignRoles';
import { resolveMoney, type ResolvedMoney } from './resolveMoney';
import { getRangeSpan } from './token';
import { WORD_LIKE_CURRENCY_CODES } from './vocabulary/currencies';

interface MoneyField extends ResolvedMoney {
  span: TextSpan;
}

export interface MoneyFields {
  amount: MoneyField;
  billed?: MoneyField;
  fee?: MoneyField;
  balance?: MoneyField;
  availableLimit?: MoneyField;
  /** The text has another amount that could be the transaction's. */
  hasCompetingAmount: boolean;
}

/** Returns the currencies that can settle a missing or ambiguous one: first those of the text, then the local ones. */
function listLikelyCurrencies({ tokens }: AlertAnalysis, localCurrencies: readonly string[]): string[] {
  const stated = tokens
    .filter(({ currencies }) => currencies?.length === 1)
    .flatMap(({ currencies }) => currencies ?? []);
  return [...stated.filter((code) => !WORD_LIKE_CURRENCY_CODES.has(code)), ...localCurrencies];
}

function isSameMoney(first: Money, second: Money | undefined): boolean {
  return first.currency === second?.currency && first.amountMinor === second.amountMinor;
}

/** Returns undefined when the selected amount is zero or malformed. */
export function readMoneyFields(analysis: AlertAnalysis, localCurrencies: readonly string[]): MoneyFields | undefined {
  const { tokens, amounts, selection } = analysis;
  const likelyCurrencies = listLikelyCurrencies(analysis, localCurrencies);

  function readField(mention: RoledAmount | undefined): MoneyField | undefined {
    if (!mention) return undefined;
    const isAccountFigure = mention.role === 'balance' || mention.role === 'limit';
    // The balance after a foreign card purchase is in the card's currency.
    const isLocal = isAccountFigure && mention.currencies.length === 0 && analysis.allCues.has('card');
    const resolved = resolveMoney(mention, isLocal ? localCurrencies : likelyCurrencies);
    if (!resolved) return undefined;
    const { amountMinor, currency } = resolved.money;
    const money = isAccountFigure && mention.sign === '-' ? { amountMinor: 0 - amountMinor, currency } : resolved.money;
    return { money, isCertain: resolved.isCertain, span: getRangeSpan(tokens, mention) };
  }
  const readRole = (role: AmountRole): MoneyField | undefined =>
    readField(amounts.find((mention) => mention.role === role && mention !== selection?.amount));

  const selected = readField(selection?.amount);
  if (!selection || !selected?.money.amountMinor) return undefined;
  const alternatives = selection.alternatives.flatMap((mention) => readField(mention) ?? []);
  const converted = [readRole('billed'), ...alternatives].find(
    (field) => field?.money.amountMinor && field.money.currency !== selected.money.currency,
  );
  // Of two currencies, the foreign one is the original amount, whichever comes first.
  const isBilledFirst =
    converted !== undefined && alternatives.includes(converted) && selected.money.currency === localCurrencies[0];
  const [amount, billed] = isBilledFirst ? [converted, selected] : [selected, converted];
  const fee = readRole('fee');
  const charged = (billed ?? amount).money;
  const total = { ...charged, amountMinor: charged.amountMinor + (fee?.money.amountMinor ?? 0) };
  const hasCompetingAmount = alternatives.some(
    ({ money }) => ![amount.money, billed?.money, total].some((known) => isSameMoney(money, known)),
  );
  return { amount, billed, fee, balance: readRole('balance'), availableLimit: readRole('limit'), hasCompetingAmount };
}
