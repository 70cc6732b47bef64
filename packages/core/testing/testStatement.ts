import { findTable, parseTable, readStatementFile, type Statement, type StatementSettings } from '@safi/core/capture';
import { getCurrencyExponent } from '@safi/core/money';
import type { Wallet } from '@safi/core/records';

interface TestStatementOptions extends StatementSettings, Partial<Pick<Wallet, 'name' | 'type' | 'currency'>> {
  password?: string;
}

/** Parses a file for an EGP bank wallet named "Bank". A string is encoded as UTF-8. */
export async function parseTestStatement(
  content: string | Uint8Array,
  options: TestStatementOptions = {},
): Promise<Statement> {
  const { name = 'Bank', type = 'bank', currency = 'EGP', password, ...settings } = options;
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const sheets = await readStatementFile(bytes, { encoding: settings.encoding, password });
  return parseTable(
    findTable(sheets, settings.sheetName),
    { wallet: { name, type, currency }, today: '2027-01-15' },
    settings,
  );
}

/** Returns each row as "2026-03-14 -12.50 Bakery". */
export async function listTestRows(
  content: string | Uint8Array,
  options: TestStatementOptions = {},
): Promise<string[]> {
  const { rows } = await parseTestStatement(content, options);
  const exponent = getCurrencyExponent(options.currency ?? 'EGP');
  return rows.map(
    ({ date, direction, amountMinor, description }) =>
      `${date} ${direction === 'debit' ? '-' : '+'}${(amountMinor / 10 ** exponent).toFixed(exponent)} ${description}`,
  );
}
