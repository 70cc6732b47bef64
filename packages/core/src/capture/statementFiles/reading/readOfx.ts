import { getCurrencyExponent, isCurrencyCode, type Money } from '@safi/core/money';
import { Parser } from 'htmlparser2';

import { getSignedMinor, parseAmountCell } from '../cells/amountCell';
import { cleanCellText } from '../cells/cleanCellText';
import { MAX_STATEMENT_ROW_COUNT, StatementError } from '../errors';
import type { Cell, Sheet } from '../statement';
import type { ReadOptions } from './readOptions';

/** The texts of elements by tag name. */
type Fields = Partial<Record<string, string>>;

const HEADERS = ['Date', 'Description', 'Note', 'Debit', 'Credit', 'Currency', 'Wallet'];
const ACCOUNT_TAGS = new Set(['acctid', 'curdef', 'dtend']);
const BALANCE_TAGS = new Set(['balamt', 'dtasof']);
const TRANSACTION_TAGS = new Set(['trntype', 'dtposted', 'trnamt', 'name', 'memo', 'cursym']);
const DEBIT_TYPES = new Set(['DEBIT', 'FEE', 'SRVCHG', 'CHECK', 'DIRECTDEBIT']);
const DATE_AND_TIME = /^(\d{4})(\d{2})(\d{2}).*/;
/** OFX has no digit groups, so a single separator is the decimal one. */
const DECIMAL = /^\d*[.,]?\d+$/;
const CHUNK_LENGTH = 50_000;
/** Elements without an end tag nest until their aggregate ends. */
const MAX_OPEN_TAG_COUNT = 200;

/** Writes the fields of the latest account into `account`. */
function createTransactionParser(account: Fields, onTransaction: (fields: Fields) => void): Parser {
  const openTags: string[] = [];
  let transaction: Fields | undefined;

  function findOwner(tag: string): Fields | undefined {
    if (BALANCE_TAGS.has(tag)) return openTags.includes('ledgerbal') ? account : undefined;
    if (!transaction) return ACCOUNT_TAGS.has(tag) ? account : undefined;
    // Under ORIGCURRENCY, the amount is already converted to the account's currency.
    return TRANSACTION_TAGS.has(tag) && !openTags.includes('origcurrency') ? transaction : undefined;
  }

  function openTag(tag: string): void {
    if (openTags.push(tag) > MAX_OPEN_TAG_COUNT) throw new StatementError('corrupt', 'OFX aggregates are not closed');
    if (tag === 'stmttrn') transaction = { ...account };
    const owner = findOwner(tag);
    if (owner) owner[tag] = '';
  }

  function appendText(text: string): void {
    const tag = openTags.at(-1) ?? '';
    const owner = findOwner(tag);
    if (owner) owner[tag] = (owner[tag] ?? '') + text;
  }

  function closeTag(tag: string, isImplied: boolean): void {
    openTags.pop();
    if (tag !== 'stmttrn' || !transaction) return;
    if (isImplied) throw new StatementError('corrupt', 'an OFX transaction is cut off');
    onTransaction(transaction);
    transaction = undefined;
  }

  const handlers = { onopentagname: openTag, ontext: appendText, onclosetag: closeTag };
  return new Parser(handlers, { xmlMode: true, lowerCaseTags: true });
}

/** Brokers write more decimals than the currency has. */
function convertAmount(digits: string, currency: string): Cell {
  if (!DECIMAL.test(digits)) return digits;
  const amount = Number(digits.replace(',', '.'));
  return isCurrencyCode(currency) ? Number(amount.toFixed(getCurrencyExponent(currency))) : amount;
}

/** Some banks leave out every sign. Only then does the type give the direction. */
function buildRow(fields: Fields, hasSigns: boolean): Cell[] {
  const getText = (tag: string): string => cleanCellText(fields[tag] ?? '');
  const [name, memo] = [getText('name'), getText('memo')];
  const digits = getText('trnamt').replace(/^[-+]/, '');
  const currency = getText('cursym') || getText('curdef');
  const amount = convertAmount(digits, currency);
  const isDebit = hasSigns ? getText('trnamt').startsWith('-') : DEBIT_TYPES.has(getText('trntype').toUpperCase());
  return [
    getText('dtposted').replace(DATE_AND_TIME, '$1-$2-$3') || '?',
    // NAME is limited to 32 characters, and MEMO often has all of it.
    ...(memo.startsWith(name) ? [memo, ''] : [name, memo]),
    ...(isDebit ? [amount, ''] : ['', amount]),
    currency,
    getText('acctid'),
  ];
}

/** `LEDGERBAL` is often the balance at the download, so it counts only if the rows cover every day up to its date. */
function findLedgerBalance(account: Fields, transactions: readonly Fields[]): Money | undefined {
  const getDay = (text = ''): string => cleanCellText(text).replace(DATE_AND_TIME, '$1$2$3');
  const balanceDay = getDay(account.dtasof);
  const isCovered =
    balanceDay <= getDay(account.dtend) &&
    transactions.every(({ acctid, dtposted }) => acctid === account.acctid && getDay(dtposted) <= balanceDay);
  const currency = cleanCellText(account.curdef ?? '');
  const amount = parseAmountCell(cleanCellText(account.balamt ?? '').replace(',', '.'));
  const amountMinor =
    isCovered && amount && isCurrencyCode(currency) ? getSignedMinor(amount, currency, '.') : undefined;
  // The element is required, so an exporter that has no balance writes 0.
  return amountMinor ? { amountMinor, currency } : undefined;
}

/** Reads the bank and card transactions of OFX or QFX text, in the SGML of version 1 or the XML of version 2. */
export async function readOfx(text: string, { isSample, onProgress }: ReadOptions): Promise<Sheet> {
  if (isSample) return { name: '', rows: [HEADERS] };
  const transactions: Fields[] = [];
  const account: Fields = {};
  const parser = createTransactionParser(account, (fields) => {
    if (transactions.push(fields) > MAX_STATEMENT_ROW_COUNT) throw new StatementError('tooManyRows');
  });
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    await onProgress?.(offset / text.length);
  }
  parser.end();
  const hasSigns = transactions.some(({ trnamt }) => trnamt?.includes('-'));
  return {
    name: '',
    rows: [HEADERS, ...transactions.map((fields) => buildRow(fields, hasSigns))],
    closingBalance: findLedgerBalance(account, transactions),
  };
}
