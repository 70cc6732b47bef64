import { selectBackupRecords, writeBackup } from '@safi/core/backup';
import { runTaskSync } from '@safi/core/primitives';
import { getPersonalLedgerId, type StoredRecord } from '@safi/core/records';
import { readFileSync } from 'node:fs';

import type { Scenario, ScenarioContext } from '../automation/scenario';
import { buildSeedRecords, SEED_ACCOUNTS } from '../seed';

const FIXTURE_BYTES = [...readFileSync('packages/core/src/backup/fixtures/formatVersion1.zip')];
const VERSION_2_BYTES = [...readFileSync('packages/core/src/backup/fixtures/schemaVersion2.zip')];

function chooseFile(content: number[], mode?: 'replace'): NonNullable<Scenario['runSteps']> {
  return async ({ page, pressText, t }) => {
    await page.evaluate(
      (bytes) => window.safi.services.files.queueDocument('backup.zip', new Uint8Array(bytes)),
      content,
    );
    await pressText(t('backup.restore.chooseFile'));
    if (mode) await pressText(t(`backup.restore.modes.${mode}.title`));
  };
}

/** The seed account as it was before it gained one typed entry, edited another and deleted a third. */
function buildEarlierBackup({ now, language }: ScenarioContext): number[] {
  const { userId } = SEED_ACCOUNTS.pro;
  const seedRecords = selectBackupRecords(buildSeedRecords('pro', now, language), userId);
  const [added, edited, copied] = seedRecords
    .filter(
      ({ collection, record }) =>
        collection === 'transactions' &&
        record.ledgerId === getPersonalLedgerId(userId) &&
        record.currency === 'EGP' &&
        record.type === 'expense' &&
        !record.captureId &&
        !record.link &&
        !record.splits,
    )
    .reverse();
  const records = seedRecords.flatMap((stored): StoredRecord[] => {
    const { collection, record } = stored;
    if (collection !== 'transactions') return [stored];
    if (stored === edited) return [{ collection, record: { ...record, amountMinor: 24_550, categoryId: 'food' } }];
    if (stored === copied) return [stored, { collection, record: { ...record, id: 'missing' } }];
    return stored === added ? [] : [stored];
  });
  return [...runTaskSync(writeBackup({ createdAt: now, userId, records, photosByFileName: new Map() }))];
}

export const scenarios: Scenario[] = [
  { name: 'overview', route: 'Backup' },
  { name: 'locked', account: 'free', route: 'Backup' },
  { name: 'preview', account: 'empty', route: 'Backup', runSteps: chooseFile(FIXTURE_BYTES) },
  { name: 'sameWallet', account: 'free', route: 'Backup', runSteps: chooseFile(VERSION_2_BYTES) },
  {
    name: 'goBack',
    height: 1000,
    route: 'Backup',
    runSteps: (driver, context) => chooseFile(buildEarlierBackup(context), 'replace')(driver, context),
  },
  { name: 'damaged', route: 'Backup', runSteps: chooseFile(FIXTURE_BYTES.slice(0, 200)) },
];
