import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.resolve(__dirname, '../scenarios');

const loadModule = createRequire(__filename);

function loadFile(fileName: string): Scenario[] {
  const { scenarios } = loadModule(path.join(SCENARIO_DIRECTORY, fileName)) as { scenarios?: Scenario[] };
  if (!scenarios) throw new Error(`dev/scenarios/${fileName} must export "scenarios"`);
  return scenarios.map((scenario) => ({ ...scenario, name: `${path.basename(fileName, '.ts')}/${scenario.name}` }));
}

/** Returns the scenarios, renamed `<file>/<name>`. A selector is `<file>`, `<name>` or both; none selects all. */
export function loadScenarios(selectors: readonly string[]): Scenario[] {
  const scenarios = readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap(loadFile);
  if (selectors.length === 0) return scenarios;

  const selectedScenarios = selectors.flatMap((selector) => {
    const matches = scenarios.filter(({ name }) => name === selector || name.split('/').includes(selector));
    if (matches.length === 0) throw new Error(`No scenario or file in dev/scenarios is named "${selector}"`);
    return matches;
  });
  return [...new Set(selectedScenarios)];
}
