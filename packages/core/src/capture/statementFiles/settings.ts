import { z } from 'zod';

export const COLUMN_ROLES = [
  'date',
  'description',
  'amount',
  'debit',
  'credit',
  'direction',
  'balance',
  'fee',
  'currency',
  'status',
  'wallet',
  'category',
  'note',
  'fallbackDescription',
  'ignored',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const REPEATABLE_ROLES: readonly ColumnRole[] = ['description', 'fallbackDescription', 'status'];

export const ENCODINGS = ['utf-8', 'windows-1256', 'windows-1252', 'utf-16le', 'utf-16be'] as const;

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The user's answers and corrections. An absent setting is decided from the file, or asked. */
export const statementSettingsSchema = z
  .object({
    encoding: z.enum(ENCODINGS),
    sheetName: z.string(),
    /** One role per column of the table. */
    columns: z.array(z.enum(COLUMN_ROLES)),
    /** The wallet or account whose rows are read. The empty string selects every row. */
    sourceWallet: z.string(),
    dateOrder: z.enum(DATE_ORDERS),
    /** The year of the latest row, for dates that have none. */
    year: z.int().min(1970).max(2099),
    decimalSeparator: z.enum(['.', ',']),
    isPositiveDebit: z.boolean(),
  })
  .partial();
export type StatementSettings = z.infer<typeof statementSettingsSchema>;

export function isAmountRole(role: ColumnRole | undefined): boolean {
  return role === 'amount' || role === 'debit' || role === 'credit';
}

export function hasRequiredRoles(roles: readonly (ColumnRole | undefined)[]): boolean {
  return roles.includes('date') && roles.some(isAmountRole);
}

function areRolesExclusive(first: ColumnRole, second: ColumnRole): boolean {
  if (first === second) return !REPEATABLE_ROLES.includes(first);
  return isAmountRole(first) && isAmountRole(second) && (first === 'amount' || second === 'amount');
}

/** Gives `role` to the column at `columnIndex`, and ignores the columns whose roles conflict with it. */
export function assignColumnRole(columns: readonly ColumnRole[], columnIndex: number, role: ColumnRole): ColumnRole[] {
  return columns.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return areRolesExclusive(currentRole, role) ? 'ignored' : currentRole;
  });
}
