import { findInstitution, listInstitutions } from '@safi/core/reference';
import { readFileSync, writeFileSync } from 'node:fs';

import { readAlertSamples } from './alertSamples';

const DOCUMENT_PATH = 'docs/alerts.md';

const transactionSamples = readAlertSamples('institutions').filter(({ expected }) => expected.isTransaction);
const testedIds = new Set(
  transactionSamples.flatMap(({ sender, country }) => findInstitution(sender, country)?.id ?? []),
);

const document = readFileSync(DOCUMENT_PATH, 'utf8')
  .replace(/(?<=known by name: \*\*)[\d,]+/, listInstitutions().length.toLocaleString('en'))
  .replace(/(?<=tested format: \*\*)[\d,]+/, testedIds.size.toLocaleString('en'));
writeFileSync(DOCUMENT_PATH, document);
