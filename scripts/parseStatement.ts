import { getLocalDate } from '@safi/core/calendar';
import {
  AmbiguityError,
  assertStatementSize,
  findExportTable,
  getEntryChange,
  getEntryLabel,
  isUnreadableRow,
  parseTable,
  readAppExport,
  readStatementFile,
  StatementError,
  statementSettingsSchema,
  type AppExport,
  type Question,
  type Statement,
  type StatementSettings,
} from '@safi/core/capture';
import { formatDecimal, isCurrencyCode } from '@safi/core/money';
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

const USAGE = `Usage: parse:statement FILE --currency CODE [--date-order DMY|MDY|YMD] [--year YEAR]
  [--positive-is-debit | --positive-is-credit] [--decimal-separator .|,] [--encoding NAME] [--columns ROLE,ROLE,...]
  [--sheet-name NAME] [--source-wallet NAME] [--password TEXT] [--card] [--skip-unreadable]`;
const USAGE_EXIT_CODE = 2;
const REFUSAL_EXIT_CODE = 3;

const OPTIONS = {
  currency: { type: 'string', default: '' },
  'date-order': { type: 'string' },
  year: { type: 'string' },
  'positive-is-debit': { type: 'boolean' },
  'positive-is-credit': { type: 'boolean' },
  'decimal-separator': { type: 'string' },
  encoding: { type: 'string' },
  columns: { type: 'string' },
  'sheet-name': { type: 'string' },
  'source-wallet': { type: 'string', default: '' },
  password: { type: 'string' },
  card: { type: 'boolean' },
  'skip-unreadable': { type: 'boolean', default: false },
} as const;

function formatFlag(setting: Question['setting'], answer: StatementSettings): string {
  if (setting === 'isPositiveDebit') return answer.isPositiveDebit ? '--positive-is-debit' : '--positive-is-credit';
  return `--${setting.replace(/[A-Z]/g, '-$&').toLowerCase()} ${String(answer[setting])}`;
}

function describeAmbiguity({ message, question: { setting, example, options } }: AmbiguityError): string {
  const choices = options.map(({ answer, reading }) => `${formatFlag(setting, answer)} (${reading})`).join(' or ');
  return `${message}${example && ` for "${example}"`}: pass ${choices}`;
}

type PrintedStatement = Pick<Statement, 'rows' | 'skippedRows' | 'balanceCheck'>;

/** Returns the rows of an app's export as the statement of `sourceWallet`, or of every account if that is empty. */
function selectAccountRows(
  { entries, skippedRows }: AppExport,
  currency: string,
  sourceWallet: string,
): PrintedStatement {
  const statement: PrintedStatement = { rows: [], skippedRows: [...skippedRows], balanceCheck: { status: 'absent' } };
  for (const entry of entries.filter(({ account }) => !sourceWallet || account === sourceWallet)) {
    const { rowNumber, date } = entry;
    const text = getEntryLabel(entry);
    const changeMinor = getEntryChange(entry);
    if (entry.kind === 'opening') statement.skippedRows.push({ rowNumber, text, reason: 'summary' });
    else if (entry.currency !== currency) statement.skippedRows.push({ rowNumber, text, reason: 'otherCurrency' });
    else
      statement.rows.push({
        rowNumber,
        date,
        direction: changeMinor < 0 ? 'debit' : 'credit',
        amountMinor: Math.abs(changeMinor),
        description: text,
        categoryName: entry.category || undefined,
        note: entry.note || undefined,
      });
  }
  return statement;
}

/** The preview warns about these rows. A script has no preview, so it refuses the file. */
function findRefusal({ rows, skippedRows }: PrintedStatement, canSkipUnreadable: boolean): string | undefined {
  const unreadableRow = canSkipUnreadable ? undefined : skippedRows.find(isUnreadableRow);
  if (unreadableRow) {
    const { rowNumber, reason, text } = unreadableRow;
    return `row ${rowNumber} "${text}" cannot be read (${reason}): correct it or pass --skip-unreadable`;
  }
  const foreignRow = canSkipUnreadable ? undefined : skippedRows.find(({ reason }) => reason === 'otherCurrency');
  if (foreignRow)
    return `row ${foreignRow.rowNumber} "${foreignRow.text}" is in another currency: change --currency or pass --skip-unreadable`;
  return rows.length === 0 ? 'the file has no completed transactions' : undefined;
}

function reportFailure(message: string, exitCode: number): void {
  console.error(message);
  process.exitCode = exitCode;
}

async function printStatement(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [path] = positionals;
  const { currency, password } = values;
  if (!path || !isCurrencyCode(currency)) return reportFailure(USAGE, USAGE_EXIT_CODE);
  const settings = statementSettingsSchema.parse({
    encoding: values.encoding,
    sheetName: values['sheet-name'],
    columns: values.columns?.split(','),
    sourceWallet: values['source-wallet'],
    dateOrder: values['date-order'],
    year: values.year && Number(values.year),
    decimalSeparator: values['decimal-separator'],
    isPositiveDebit: values['positive-is-credit'] ? false : values['positive-is-debit'],
  });

  assertStatementSize(statSync(path).size);
  const sheets = await readStatementFile(readFileSync(path), { encoding: settings.encoding, password });
  const wallet = { name: '', type: values.card ? 'card' : 'bank', currency } as const;
  const today = getLocalDate(Date.now(), 'UTC');
  const exportContext = { currency, ledgerCurrency: currency, timeZone: 'UTC', today };
  const table = findExportTable(sheets, settings.sheetName);
  const statement =
    'appId' in table
      ? selectAccountRows(await readAppExport(table, exportContext, settings), currency, values['source-wallet'])
      : await parseTable(table, { wallet, today }, settings);
  const refusal = findRefusal(statement, values['skip-unreadable']);
  if (refusal) return reportFailure(refusal, REFUSAL_EXIT_CODE);

  const rows = statement.rows.map(({ date, direction, amountMinor, description, categoryName, note, isDoubtful }) => ({
    date,
    direction,
    amount: formatDecimal(amountMinor, currency),
    description,
    category: categoryName,
    note,
    isDoubtful,
  }));
  console.log(JSON.stringify({ rows, balanceCheck: statement.balanceCheck.status }, null, 2));
  for (const { rowNumber, reason, text } of statement.skippedRows)
    console.error(`skipped row ${rowNumber} (${reason}): ${text}`);
  if (statement.balanceCheck.status === 'differs')
    console.error(`the rows differ from the stated balance at row ${statement.balanceCheck.firstRowNumber}`);
}

printStatement().catch((error: Error) => {
  if (error instanceof AmbiguityError) reportFailure(describeAmbiguity(error), REFUSAL_EXIT_CODE);
  else reportFailure(error.message, error instanceof StatementError ? REFUSAL_EXIT_CODE : USAGE_EXIT_CODE);
});
