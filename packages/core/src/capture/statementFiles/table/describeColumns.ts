import { isBlankAmount, parseAmountCell } from '../cells/amountCell';
import { parseDirectionPhrase, parseDirectionType } from '../cells/labels';
import type { Cell, Table } from '../statement';
import { parseHeader, type HeaderMeaning } from './rowKinds';

export interface Column extends Partial<HeaderMeaning> {
  index: number;
  header: string;
  /** The sampled cells that are not blank. */
  values: Cell[];
}

export function describeColumns({ headers, sampleRows }: Table): Column[] {
  return headers.map((header, index) => ({
    index,
    header,
    ...parseHeader(header),
    values: sampleRows.map((cells) => cells[index] ?? '').filter((cell) => !isBlankAmount(cell)),
  }));
}

/** Returns true when the column has values and `predicate` holds for at least half of them. */
export function isMajorityMatch({ values }: Column, predicate: (cell: Cell) => unknown): boolean {
  return values.length > 0 && values.filter(predicate).length * 2 >= values.length;
}

function isDirectionCell(cell: Cell): boolean {
  return !/\d/.test(String(cell)) && !parseAmountCell(cell) && parseDirectionType(String(cell)) !== undefined;
}

/** Finds the column by its values, because its header may be "Type", "D/C" or nothing. */
export function findDirectionColumn(columns: readonly Column[]): Column | undefined {
  const countDirections = ({ values }: Column): number => values.filter(isDirectionCell).length;
  return columns
    .filter((column) => column.role !== 'status' && isMajorityMatch(column, isDirectionCell))
    .sort((first, second) => countDirections(second) - countDirections(first))[0];
}

/** Finds a column of types such as "POS debit" that go both ways, for amounts that have neither signs nor marks. */
export function findDirectionPhraseColumn(columns: readonly Column[], amountColumn: Column): Column | undefined {
  if (amountColumn.values.map(parseAmountCell).some((amount) => amount?.sign ?? amount?.mark)) return undefined;
  return columns.find(({ values }) => {
    const directions = values.map((cell) => parseDirectionPhrase(String(cell)));
    return directions.includes('debit') && directions.includes('credit');
  });
}

/** Returns the column with the most letters in its distinct values. */
export function findTextColumn(columns: readonly Column[]): Column | undefined {
  const countLetters = ({ values }: Column): number => [...new Set(values)].join('').replace(/\P{L}/gu, '').length;
  return columns.filter(countLetters).sort((first, second) => countLetters(second) - countLetters(first))[0];
}
