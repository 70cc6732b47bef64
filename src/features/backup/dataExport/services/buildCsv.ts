import { escapeCsvText, serializeCsv, type ExportEntry, type ExportReport } from '@safi/core/backup';
import { getLocalTime } from '@safi/core/calendar';
import { SPLIT_SEPARATOR } from '@safi/core/capture';
import { formatMoney } from '@safi/core/money';
import type { Task } from '@safi/core/primitives';
import type { AccountData, Language } from '@safi/core/records';

import { createTranslator } from '@/i18n/translator';
import { createEntryDescriber } from './describeEntry';

const COLUMNS = [
  'date',
  'time',
  'description',
  'amount',
  'fee',
  'currency',
  'wallet',
  'type',
  'category',
  'originalAmount',
  'originalCurrency',
  'note',
  'split',
] as const;

function formatNumberCell(amountMinor: number | undefined, currency: string): string {
  return amountMinor === undefined ? '' : formatMoney(amountMinor, currency, { isGrouped: false });
}

export function buildCsv(data: AccountData, report: ExportReport, language: Language): Task<string> {
  const t = createTranslator(language);
  const describeEntry = createEntryDescriber(data, language);
  function buildCells(entry: ExportEntry): string[] {
    const { transaction, wallet, amountMinor, feeMinor } = entry;
    const { description, category, kind } = describeEntry(entry);
    const hasOriginal = transaction.currency !== wallet.currency || transaction.installmentPlanId !== undefined;
    const cells: Record<(typeof COLUMNS)[number], string> = {
      date: transaction.localDate,
      time: getLocalTime(transaction.occurredAt, data.ledger.timeZone),
      description: escapeCsvText(description),
      amount: formatNumberCell(amountMinor, wallet.currency),
      fee: feeMinor === 0 ? '' : formatNumberCell(feeMinor, wallet.currency),
      currency: wallet.currency,
      wallet: escapeCsvText(wallet.name),
      type: kind,
      category: escapeCsvText(category),
      originalAmount: hasOriginal ? formatNumberCell(transaction.amountMinor, transaction.currency) : '',
      originalCurrency: hasOriginal ? transaction.currency : '',
      note: escapeCsvText(transaction.note ?? ''),
      split: (transaction.splits ?? [])
        .map((part) => formatNumberCell(part.amountMinor, transaction.currency))
        .join(SPLIT_SEPARATOR),
    };
    return COLUMNS.map((column) => cells[column]);
  }
  const headers = COLUMNS.map((column) => t(`dataExport.columns.${column}`));
  return serializeCsv(headers, report.entries, buildCells);
}
