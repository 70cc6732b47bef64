import { readFileSync } from 'node:fs';

import type { Scenario } from '../automation/scenario';

const FIXTURE_BYTES = [...readFileSync('packages/core/src/backup/fixtures/formatVersion1.zip')];

function chooseFile(content: number[]): Scenario['runSteps'] {
  return async ({ page, pressText, t }) => {
    await page.evaluate(
      (bytes) => window.safi.services.files.queueDocument('backup.zip', new Uint8Array(bytes)),
      content,
    );
    await pressText(t('backup.restore.chooseFile'));
  };
}

export const scenarios: Scenario[] = [
  { name: 'overview', route: 'Backup' },
  { name: 'locked', account: 'free', route: 'Backup' },
  { name: 'preview', account: 'empty', route: 'Backup', runSteps: chooseFile(FIXTURE_BYTES) },
  { name: 'damaged', route: 'Backup', runSteps: chooseFile(FIXTURE_BYTES.slice(0, 200)) },
];
