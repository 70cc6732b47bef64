import type { DecimalSeparator } from '@safi/core/language';
import { getCurrencyExponent, isCurrencyCode, MAX_AMOUNT_MINOR, type Money } from '@safi/core/money';
import { groupBy, memoizeByText } from '@safi/core/primitives';

import { getSignedMinor, parseAmountCell, type AmountCell } from '../../statementFiles/cells/amountCell';
import { parseCurrencyName } from '../../statementFiles/cells/currencyNames';
import { decideDecimalSeparator } from '../../statementFiles/decisions/decideDecimalSeparator';
import type { Cell } from '../../statementFiles/statement';
import { selectCurrency, type ExportContext } from '../appExport';
import type { AppRow } from './createAppRowReader';

export interface MoneyReader {
  /** Absent when every row states its currency. */
  assumedCurrency?: string;
  /** The currency of converted amounts, where no column states it. */
  mainCurrency?: string;
  hasNegativeAmount: boolean;
  /** Returns undefined for a name that is no ISO 4217 currency, such as a cryptocurrency. */
  readCurrency: (cell: Cell | undefined) => string | undefined;
  /** Returns the currency of most rows of the account. */
  findAccountCurrency: (account: string) => string | undefined;
  /** Returns 0 for a blank cell, and undefined for one that is no amount. */
  readMinor: (cell: Cell | undefined, currency: string) => number | undefined;
  /** Returns an unsigned amount other than 0. */
  readMoney: (amountCell: Cell | undefined, currencyCell: Cell | undefined) => Money | undefined;
}

const PLAIN_DECIMAL = /^\d*[.,]\d+$/;

const listCurrencies = memoizeByText((name) => parseCurrencyName(name) ?? []);

/** Apps that store binary floats export more decimals than the currency has. */
function roundToMinor({ digits, sign }: AmountCell, currency: string): number | undefined {
  if (!PLAIN_DECIMAL.test(digits)) return undefined;
  const amountMinor = Math.round(Number(`${digits.replace(',', '.')}e${getCurrencyExponent(currency)}`));
  if (amountMinor > MAX_AMOUNT_MINOR) return undefined;
  return sign === '-' ? -amountMinor : amountMinor;
}

function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
  return [...groupBy(values, (value) => value)].sort((first, second) => second[1].length - first[1].length)[0]?.[0];
}

/** Decides the currencies and the decimal separator of `rows`. Throws `AmbiguityError` for an undecided separator. */
export function createMoneyReader(
  rows: readonly AppRow[],
  headers: readonly string[],
  context: ExportContext & { decimalSeparator?: DecimalSeparator },
): MoneyReader {
  const { ledgerCurrency } = context;
  const amountCells = new Set(rows.flatMap(({ cells }) => [cells.amount, cells.outflow]));
  const amountByCell = new Map([...amountCells].map((cell) => [cell, parseAmountCell(cell)]));
  const amounts = [...amountByCell.values()].filter((amount) => amount !== undefined);
  const headerCurrency = headers.find(isCurrencyCode);
  const symbolCurrency = selectCurrency(amounts.find(({ currencies }) => currencies)?.currencies, ledgerCurrency);
  const defaultCurrency = headerCurrency ?? context.currency ?? symbolCurrency ?? ledgerCurrency;
  const readCurrency: MoneyReader['readCurrency'] = (cell) =>
    cell === undefined ? defaultCurrency : selectCurrency(listCurrencies(String(cell)), ledgerCurrency);
  const findUsualCurrency = (someRows: readonly AppRow[]): string | undefined =>
    readCurrency(findMostFrequent(someRows.map(({ cells }) => cells.currency)));

  const separator = decideDecimalSeparator(
    amounts,
    findUsualCurrency(rows) ?? defaultCurrency,
    context.decimalSeparator,
  );
  const rowsByAccount = groupBy(rows, ({ cells }) => String(cells.account ?? ''));
  const currencyByAccount = new Map([...rowsByAccount].map(([account, group]) => [account, findUsualCurrency(group)]));
  const unconvertedRows = rows.filter(({ cells }) => cells.amount === cells.convertedAmount && cells.currency);

  function readMinor(cell: Cell | undefined, currency: string): number | undefined {
    if (cell === undefined) return 0;
    const amount = amountByCell.get(cell) ?? parseAmountCell(cell);
    return amount && (getSignedMinor(amount, currency, separator) ?? roundToMinor(amount, currency));
  }

  function readMoney(amountCell: Cell | undefined, currencyCell: Cell | undefined): Money | undefined {
    const currency = currencyCell === undefined ? undefined : readCurrency(currencyCell);
    const amountMinor = currency && readMinor(amountCell, currency);
    return currency && amountMinor ? { amountMinor: Math.abs(amountMinor), currency } : undefined;
  }

  return {
    assumedCurrency: !headerCurrency && rows.some(({ cells }) => !cells.currency) ? defaultCurrency : undefined,
    mainCurrency: headerCurrency ?? (unconvertedRows.length > 0 ? findUsualCurrency(unconvertedRows) : undefined),
    hasNegativeAmount: amounts.some(({ sign }) => sign === '-'),
    readCurrency,
    findAccountCurrency: (account) => currencyByAccount.get(account),
    readMinor,
    readMoney,
  };
}
