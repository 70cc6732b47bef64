import type { AccountData, Draft, MetalWeight, RecordChange, ZakatLineName, ZakatWorksheet } from '@safi/core/records';

const WORKSHEET_ID = 'zakat';

export type MetalGrade = Pick<MetalWeight, 'metal' | 'karat'>;

export function getGradeKey({ metal, karat }: MetalGrade): string {
  return `${metal}_${karat}`;
}

export function getWorksheet(data: AccountData): Draft<ZakatWorksheet> {
  return (
    data.zakatWorksheets[0] ?? { id: WORKSHEET_ID, ledgerId: data.ledger.id, amountOverrides: [], metalOverrides: [] }
  );
}

export function planUpdateWorksheet(data: AccountData, fields: Partial<Draft<ZakatWorksheet>>): RecordChange[] {
  return [{ collection: 'zakatWorksheets', record: { ...getWorksheet(data), ...fields } }];
}

/** An undefined `amountMinor` restores the amount that is derived from the ledger. */
export function planOverrideAmount(data: AccountData, name: ZakatLineName, amountMinor?: number): RecordChange[] {
  const amountOverrides = getWorksheet(data).amountOverrides.filter((override) => override.name !== name);
  if (amountMinor !== undefined) amountOverrides.push({ name, amountMinor, currency: data.ledger.currency });
  return planUpdateWorksheet(data, { amountOverrides });
}

/** An undefined `grams` restores the weight in the wallets. */
export function planOverrideMetal(data: AccountData, grade: MetalGrade, grams?: string): RecordChange[] {
  const metalOverrides = getWorksheet(data).metalOverrides.filter(
    (override) => getGradeKey(override) !== getGradeKey(grade),
  );
  if (grams !== undefined) metalOverrides.push({ metal: grade.metal, karat: grade.karat, grams });
  return planUpdateWorksheet(data, { metalOverrides });
}
