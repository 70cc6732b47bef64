import {
  DEFAULT_EXPORT_CHOICES,
  findExportTable,
  planAppExport,
  readAppExport,
  readStatementFile,
  type ExportChoices,
} from '@safi/core/capture';
import type { MemoryAccount } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import { createTestAccount, TEST_NOW, TEST_TIME_ZONE } from './testRecords';

/** Imports every account of the file `content` into an EGP ledger. */
export async function importTestExport(
  content: string,
  account: Pick<MemoryAccount, 'commitChanges' | 'getData'> = createTestAccount(),
  choices: Partial<ExportChoices> = {},
): Promise<AccountData> {
  const sheets = await readStatementFile(new TextEncoder().encode(content));
  const appExport = await readAppExport(
    findExportTable(sheets),
    { ledgerCurrency: 'EGP', timeZone: TEST_TIME_ZONE, today: '2027-01-15' },
    {},
  );
  account.commitChanges(
    planAppExport(account.getData(), appExport, { ...DEFAULT_EXPORT_CHOICES, ...choices }),
    TEST_NOW,
  );
  return account.getData();
}
