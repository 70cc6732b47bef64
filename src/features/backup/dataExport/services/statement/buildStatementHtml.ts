import type { ExportReport } from '@safi/core/backup';
import type { LocalDate } from '@safi/core/calendar';
import type { AccountData, Language } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import { createTranslator } from '@/i18n/translator';
import { createEntryDescriber, createFileFormatter } from '../describeEntry';
import { FULL_FRACTION, renderCell, renderHeaderCell, renderText, renderTiles, type StatementContext } from './markup';
import { STATEMENT_STYLES } from './styles';
import { BALANCE_FIELDS, formatBalance, renderWalletPages } from './walletPages';

export const MAX_STATEMENT_LINE_COUNT = 5000;

function renderBalanceTable({ statements }: ExportReport, { t, formatter }: StatementContext): string {
  const rows = statements.map((statement) => {
    const { name, currency } = statement.wallet;
    const cells = BALANCE_FIELDS.map((field) =>
      renderCell(formatBalance(statement[field], currency, { formatter }), 'number'),
    );
    return `<tr>${renderCell(name)}${renderCell(currency, 'secondary')}${cells.join('')}</tr>`;
  });
  const headerCells = [
    renderHeaderCell(t('dataExport.columns.wallet'), 24),
    renderHeaderCell(t('dataExport.columns.currency'), 10),
    ...BALANCE_FIELDS.map((field) => renderHeaderCell(t(`dataExport.statement.${field}`), 16.5, 'number')),
  ];
  return `<h3>${renderText(t('dataExport.wallets'))}</h3>
    <table><thead><tr>${headerCells.join('')}</tr></thead>${rows.join('')}</table>`;
}

function renderCategoryTable(data: AccountData, { totals }: ExportReport, { t, formatter }: StatementContext): string {
  const categories = [...totals.spentByCategory].sort(([, firstMinor], [, secondMinor]) => secondMinor - firstMinor);
  if (categories.length === 0) return '';
  const maxMinor = Math.max(...totals.spentByCategory.values(), 1);
  const rows = categories.map(
    ([categoryId, spentMinor]) => `<tr>
      ${renderCell(formatter.formatName(getCategory(data, categoryId)))}
      <td style="width: 50%"><div class="bar" style="width: ${Math.max((spentMinor / maxMinor) * 100, 0)}%"></div></td>
      ${renderCell(formatter.formatMoney(spentMinor, data.ledger.currency, FULL_FRACTION), 'number')}
    </tr>`,
  );
  return `<h3>${renderText(t('dataExport.statement.byCategory'))}</h3><table>${rows.join('')}</table>`;
}

/** Returns a summary page, followed by the pages of each wallet that has a transaction in the range. */
export function buildStatementHtml(
  data: AccountData,
  report: ExportReport,
  language: Language,
  today: LocalDate,
): string {
  const t = createTranslator(language);
  const formatter = createFileFormatter(data, language);
  const rangeLabel = formatter.formatDateRange(report.range);
  const context = { t, formatter, rangeLabel, describeEntry: createEntryDescriber(data, language) };
  const { currency, name: ledgerName } = data.ledger;
  const tiles = [
    { label: t('dataExport.income'), value: formatter.formatMoney(report.totals.incomeMinor, currency, FULL_FRACTION) },
    { label: t('dataExport.spent'), value: formatter.formatMoney(report.totals.spentMinor, currency, FULL_FRACTION) },
    { label: t('transactions.title'), value: formatter.formatCount(report.transactionCount) },
  ];
  const activeStatements = report.statements.filter(({ lines }) => lines.length > 0);

  return `<!DOCTYPE html>
    <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
    <head><meta charset="utf-8"><style>${STATEMENT_STYLES}</style></head>
    <body>
      <header>
        <h1>${renderText(t('dataExport.statement.title'))}</h1>
        <span class="brand">${renderText(t('common.appName'))}</span>
      </header>
      <h3>${renderText(rangeLabel)}</h3>
      <p class="secondary">${renderText(ledgerName || data.profile.displayName)}</p>
      ${renderTiles(tiles)}
      ${report.hasMissingRate ? `<p class="warning">${renderText(t('dataExport.missingRate'))}</p>` : ''}
      ${renderBalanceTable(report, context)}
      ${renderCategoryTable(data, report, context)}
      <footer>${renderText(t('dataExport.statement.footnote', { date: formatter.formatDate(today) }))}</footer>
      ${activeStatements.map((statement) => renderWalletPages(statement, context)).join('')}
    </body>
    </html>`;
}
