import type { WalletStatement } from '@safi/core/backup';
import { splitIntoChunks } from '@safi/core/primitives';

import {
  FULL_FRACTION,
  renderAmountCell,
  renderCell,
  renderHeaderCell,
  renderText,
  renderTiles,
  type StatementContext,
} from './markup';

// WebKit does not repeat a table header when it prints, so each page gets a table of its own.
const FIRST_PAGE_LINE_COUNT = 21;
const PAGE_LINE_COUNT = 24;

export const BALANCE_FIELDS = ['openingMinor', 'moneyInMinor', 'moneyOutMinor', 'closingMinor'] as const;

/** An unknown balance is a dash. */
export function formatBalance(
  balanceMinor: number | undefined,
  currency: string,
  { formatter }: Pick<StatementContext, 'formatter'>,
): string {
  return balanceMinor === undefined ? '—' : formatter.formatAmount(balanceMinor, currency, FULL_FRACTION);
}

/** `details` has a line of its own, so that a long `description` cannot hide it. */
function renderDescriptionCell(description: string, details: string): string {
  if (details === '') return renderCell(description);
  return `<td>
    <div class="clamped single-line">${renderText(description)}</div>
    <div class="clamped single-line secondary">${renderText(details)}</div>
  </td>`;
}

function renderLine({ entry, balanceMinor }: WalletStatement['lines'][number], context: StatementContext): string {
  const { t, formatter, describeEntry } = context;
  const { transaction, wallet, amountMinor, changeMinor, feeMinor } = entry;
  const { description, category, kind } = describeEntry(entry);
  const formatAmount = (minor: number): string => formatter.formatAmount(minor, wallet.currency, FULL_FRACTION);
  const isInInstallments = transaction.installmentPlanId !== undefined;
  const feeKey = changeMinor > 0 ? 'dataExport.statement.afterFee' : 'dataExport.statement.includesFee';
  const details = formatter.formatDetails(
    (isInInstallments || transaction.isRefund) && kind,
    (isInInstallments || transaction.currency !== wallet.currency) &&
      formatter.formatMoney(transaction.amountMinor, transaction.currency),
    feeMinor > 0 && t(feeKey, { amount: formatAmount(feeMinor) }),
    amountMinor === undefined && t('transactions.row.rateMissing'),
  );
  const cells = [
    renderCell(formatter.formatDate(transaction.localDate, 'short'), 'secondary'),
    renderDescriptionCell(description, details),
    renderCell(category, 'secondary'),
    renderAmountCell(changeMinor > 0 ? formatAmount(changeMinor) : '', 'income'),
    renderAmountCell(changeMinor < 0 ? formatAmount(-changeMinor) : ''),
    renderAmountCell(formatBalance(balanceMinor, wallet.currency, context)),
  ];
  return `<tr>${cells.join('')}</tr>`;
}

function renderTableHead({ t }: StatementContext): string {
  const cells = [
    renderHeaderCell(t('dataExport.columns.date'), 14),
    renderHeaderCell(t('dataExport.columns.description'), 32),
    renderHeaderCell(t('dataExport.columns.category'), 14),
    renderHeaderCell(t('dataExport.statement.moneyInMinor'), 13, 'number'),
    renderHeaderCell(t('dataExport.statement.moneyOutMinor'), 13, 'number'),
    renderHeaderCell(t('dataExport.statement.balance'), 14, 'number'),
  ];
  return `<thead><tr>${cells.join('')}</tr></thead>`;
}

export function renderWalletPages(statement: WalletStatement, context: StatementContext): string {
  const { t, rangeLabel } = context;
  const { wallet, lines, openingMinor, correctionMinor, closingMinor } = statement;
  const pages = [
    lines.slice(0, FIRST_PAGE_LINE_COUNT),
    ...splitIntoChunks(lines.slice(FIRST_PAGE_LINE_COUNT), PAGE_LINE_COUNT),
  ];
  const isLastPageFull = pages.at(-1)?.length === (pages.length === 1 ? FIRST_PAGE_LINE_COUNT : PAGE_LINE_COUNT);
  if (isLastPageFull && correctionMinor !== 0) pages.push([]);
  const tiles = BALANCE_FIELDS.map((field) => ({
    label: t(`dataExport.statement.${field}`),
    value: formatBalance(statement[field], wallet.currency, context),
  }));

  function renderTotal(label: string, amountMinor: number | undefined): string {
    const balance = formatBalance(amountMinor, wallet.currency, context);
    return `<tr class="total"><td colspan="5">${renderText(label)}</td>${renderAmountCell(balance)}</tr>`;
  }

  function renderBalanceAfterPage(label: string, pageIndex: number): string {
    return renderTotal(label, pages[pageIndex]?.at(-1)?.balanceMinor ?? openingMinor);
  }

  const correctionRow = correctionMinor === 0 ? '' : renderTotal(t('dataExport.statement.correction'), correctionMinor);
  const closingRows = correctionRow + renderTotal(t('dataExport.statement.closingMinor'), closingMinor);
  const sections = pages.map((pageLines, index) => {
    const firstLabel = t(`dataExport.statement.${index === 0 ? 'openingMinor' : 'broughtForward'}`);
    const lastRows =
      index === pages.length - 1
        ? closingRows
        : renderBalanceAfterPage(t('dataExport.statement.carriedForward'), index);
    return `<section class="page">
      <header>
        <h2>${renderText(wallet.name)}</h2>
        <span class="secondary">${renderText(rangeLabel)} · ${renderText(wallet.currency)}</span>
      </header>
      ${index === 0 ? renderTiles(tiles) : ''}
      <table class="lines">
        ${renderTableHead(context)}
        ${renderBalanceAfterPage(firstLabel, index - 1)}
        ${pageLines.map((line) => renderLine(line, context)).join('')}
        ${lastRows}
      </table>
      <footer>${renderText(t('dataExport.statement.page', { number: index + 1, total: pages.length }))}</footer>
    </section>`;
  });
  return sections.join('');
}
