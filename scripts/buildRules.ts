import { writeFileSync } from 'node:fs';

import { COLLECTIONS } from '@safi/core/records';

import { generateRules, RULES_FILE_PATH } from './rules/generateRules';

writeFileSync(RULES_FILE_PATH, generateRules(COLLECTIONS));
