import { cleanCellText } from '../cells/cleanCellText';
import { MAX_STATEMENT_ROW_COUNT, StatementError } from '../errors';
import type { Sheet } from '../statement';

/** The values of a record by the letter that opens their lines. */
type Fields = Partial<Record<string, string>>;

interface QifRecord {
  account: string;
  fields: Fields;
  /** Each has the category `S`, the memo `E` and the amount `$`. */
  splits: Fields[];
}

const STATEMENT_HEADERS = ['Date', 'Payee', 'Memo', 'Category', 'Debit', 'Credit'];
const ACCOUNT_HEADERS = ['Account', 'Transfer account'];
const LINE = /\S.*/g;
/** The other sections list investments, categories or memorized payees. */
const TRANSACTION_SECTION = /^type: ?(?:bank|cash|ccard|credit ?card|oth [al])/;
/** Quicken pads with spaces, as in `1/ 5' 7`. */
const PADDED_DIGIT = /([/']) (\d)(?!\d)/g;
const TRANSFER_CATEGORY = /^\[(.+)\]/;

function listRecords(text: string): QifRecord[] {
  const records: QifRecord[] = [];
  let section = '';
  let record: QifRecord = { account: '', fields: {}, splits: [] };
  let splitCount = 0;

  function endRecord(): void {
    const { account, fields } = record;
    if (TRANSACTION_SECTION.test(section) && (fields.T ?? fields.U ?? fields.D) !== undefined) records.push(record);
    record = { account: (section === 'account' && fields.N) || account, fields: {}, splits: [] };
  }

  for (const [line] of text.matchAll(LINE)) {
    const code = line.charAt(0);
    const value = cleanCellText(line.slice(1));
    if (code === '^' || code === '!') endRecord();
    else if (code === 'S') record.splits.push({ S: value });
    else if (code === 'E' || code === '$') Object.assign(record.splits.at(-1) ?? {}, { [code]: value });
    else record.fields[code] = value;
    if (code === '!' && !/^(?:option|clear):/i.test(value)) section = value.toLowerCase();
    if (code === 'S') splitCount += 1;
    if (Math.max(records.length, splitCount) > MAX_STATEMENT_ROW_COUNT) throw new StatementError('tooManyRows');
  }
  endRecord();
  return records;
}

function buildRow(fields: Fields, account: string): string[] {
  const { D: date = '?', P: payee = '', M: memo = '', L: category = '', T: amount = fields.U ?? '' } = fields;
  const transferAccount = TRANSFER_CATEGORY.exec(category)?.[1] ?? '';
  const amounts = amount.startsWith('-') ? [amount.slice(1), ''] : ['', amount];
  const paddedDate = date.replace(PADDED_DIGIT, (_, separator: string, digit: string) => `${separator}0${digit}`);
  return [paddedDate, payee, memo, transferAccount ? '' : category, ...amounts, account, transferAccount];
}

function buildSplitRows({ account, fields, splits }: QifRecord): string[][] {
  if (splits.length === 0) return [buildRow(fields, account)];
  return splits.map((split) => buildRow({ ...fields, L: split.S, M: split.E || fields.M, T: split.$ ?? '' }, account));
}

/** A file of one account is a bank's statement. One of several is an app's export, and has a row for each split. */
export function readQif(text: string): Sheet {
  const records = listRecords(text);
  if (new Set(records.map(({ account }) => account)).size > 1)
    return { name: '', rows: [[...STATEMENT_HEADERS, ...ACCOUNT_HEADERS], ...records.flatMap(buildSplitRows)] };
  const rows = records.map(({ fields }) => buildRow(fields, '').slice(0, STATEMENT_HEADERS.length));
  return { name: '', rows: [STATEMENT_HEADERS, ...rows] };
}
