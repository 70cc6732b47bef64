import { normalizeText, type NormalizedText, type TextSpan } from '@safi/core/language';
import { isCurrencyCode, type Money } from '@safi/core/money';
import { getCountry, getSenderKey } from '@safi/core/reference';

import type { Alert } from '../alert';
import { readLastDigits } from '../analysis/findAccounts';
import type { AlertFields } from '../fields/buildParsedAlert';
import { resolveMoney } from '../fields/resolveMoney';
import { tagPhrases } from '../tokens/tagPhrases';
import { tokenizeAlert } from '../tokens/tokenizeAlert';
import type { BankPattern } from './bankPattern';
import { BUNDLED_BANK_PATTERNS } from './bundledBankPatterns';
import { mergeBankPatterns, type CompiledBankPattern } from './mergeBankPatterns';

interface Group extends TextSpan {
  text: string;
}

type PatternsBySender = Map<string, CompiledBankPattern[]>;

const MAX_MATCHED_LENGTH = 1000;
const NO_PATTERNS: readonly BankPattern[] = [];
const indexByServerPatterns = new WeakMap<readonly BankPattern[], PatternsBySender>();

function getPatternsBySender(serverPatterns: readonly BankPattern[]): PatternsBySender {
  const cachedIndex = indexByServerPatterns.get(serverPatterns);
  if (cachedIndex) return cachedIndex;
  const index: PatternsBySender = new Map();
  for (const pattern of mergeBankPatterns(BUNDLED_BANK_PATTERNS, serverPatterns)) {
    for (const sender of pattern.senderIds.map(getSenderKey))
      index.set(sender, [...(index.get(sender) ?? []), pattern]);
  }
  indexByServerPatterns.set(serverPatterns, index);
  return index;
}

/** Returns the capture groups by number; an empty or unmatched one is undefined. Empty when there is no match. */
function matchGroups(
  { compiledRegex }: CompiledBankPattern,
  { text, getSourceSpan }: NormalizedText,
): (Group | undefined)[] {
  const matcher = compiledRegex.matcher(text.slice(0, MAX_MATCHED_LENGTH));
  if (!matcher.find()) return [];
  return Array.from({ length: matcher.groupCount() + 1 }, (_value, groupNumber) => {
    const groupText = matcher.group(groupNumber);
    return groupText
      ? { text: groupText, ...getSourceSpan(matcher.start(groupNumber), matcher.end(groupNumber)) }
      : undefined;
  });
}

function readCurrencies(name: string): readonly string[] | undefined {
  return isCurrencyCode(name) ? [name] : tagPhrases(tokenizeAlert(name.toUpperCase()))[0]?.currencies;
}

function readFields(
  { id, fieldsMap, country }: BankPattern,
  groups: readonly (Group | undefined)[],
): AlertFields | undefined {
  const { amount, currency, last4 = -1, merchant = -1, balance = -1, ...constants } = fieldsMap;
  const localCurrency = getCountry(country)?.currency;
  const readMoney = (groupNumber: number, currencies: readonly string[]): Money | undefined =>
    resolveMoney({ digits: groups[groupNumber]?.text ?? '', currencies }, localCurrency ? [localCurrency] : [])?.money;

  const currencyName = typeof currency === 'number' ? groups[currency]?.text : currency;
  const currencies = currencyName === undefined ? [] : readCurrencies(currencyName);
  const money = currencies && readMoney(amount, currencies);
  if (!money || money.amountMinor <= 0) return undefined;
  return {
    values: {
      ...constants,
      ...money,
      patternId: id,
      balance: readMoney(balance, []),
      last4: readLastDigits(groups[last4]?.text ?? ''),
    },
    spans: { amount: groups[amount], last4: groups[last4], merchant: groups[merchant], balance: groups[balance] },
  };
}

export function listSenderPatterns(sender: string, serverPatterns = NO_PATTERNS): CompiledBankPattern[] {
  return getPatternsBySender(serverPatterns.length > 0 ? serverPatterns : NO_PATTERNS).get(getSenderKey(sender)) ?? [];
}

/** Returns the fields of the first of the sender's patterns that matches with a valid amount. */
export function matchBankPatterns(alert: Alert, serverPatterns = NO_PATTERNS): AlertFields | undefined {
  for (const pattern of listSenderPatterns(alert.sender, serverPatterns)) {
    const fields = readFields(pattern, matchGroups(pattern, normalizeText(alert.text)));
    if (fields) return fields;
  }
  return undefined;
}
