import path from 'node:path';
import { parseArgs, stripVTControlCharacters } from 'node:util';
import type { Page } from 'playwright-core';

import { launchChromium, openPhonePage } from '../automation/chromium';
import { auditLayout } from '../automation/layoutAudit';
import { loadScenarios } from '../automation/loadScenarios';
import { runScenario, type Appearance } from '../automation/runScenario';
import { NARROW_PHONE_VIEWPORT, PHONE_VIEWPORT } from '../preview/phoneMetrics';
import { REPOSITORY_ROOT } from './paths';
import { addCleanup, runCli } from './runCli';
import { serveWebBuild } from './webBuild';

const APPEARANCES: Appearance[] = [
  { language: 'en', theme: 'light' },
  { language: 'ar', theme: 'dark' },
];
const LARGE_FONT_SCALE = '2';
const STEP_TIMEOUT_MS = 8000;
const MAX_ERROR_LINE_COUNT = 4;

function summarizeError(error: unknown): string {
  const message = stripVTControlCharacters(error instanceof Error ? (error.stack ?? error.message) : String(error));
  return message.split('\n').slice(0, MAX_ERROR_LINE_COUNT).join('\n    ');
}

/** Returns a set that receives each uncaught exception and console error of `page`. */
function collectErrors(page: Page): Set<string> {
  const errors = new Set<string>();
  page.on('pageerror', (error) => errors.add(summarizeError(error)));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.add(summarizeError(message.text()));
  });
  return errors;
}

/** Usage: npm run screenshots [-- NAME… --narrow --large-text --language en|ar --scale FACTOR] */
async function captureScreenshots(): Promise<number> {
  const { values: options, positionals: selectors } = parseArgs({
    allowPositionals: true,
    options: {
      narrow: { type: 'boolean' },
      'large-text': { type: 'boolean' },
      language: { type: 'string' },
      scale: { type: 'string', default: '1' },
    },
  });
  const appearances = APPEARANCES.filter(({ language }) => !options.language || language === options.language);
  if (appearances.length === 0) throw new Error(`--language must be "en" or "ar", not "${options.language}"`);
  const viewport = options.narrow ? NARROW_PHONE_VIEWPORT : PHONE_VIEWPORT;
  const fontScale = options['large-text'] ? LARGE_FONT_SCALE : undefined;
  const fileSuffix = `${options.narrow ? '.narrow' : ''}${fontScale ? '.large' : ''}.png`;
  const scenarios = loadScenarios(selectors);

  const previewUrl = await serveWebBuild();
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  // One page serves every scenario, so V8 compiles the bundle once. Each load starts with empty in-memory state.
  const page = await openPhonePage(browser, Number(options.scale));
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const errors = collectErrors(page);

  let exitCode = 0;
  const reportedFaults = new Set<string>();
  for (const scenario of scenarios) {
    await page.setViewportSize({ width: viewport.width, height: scenario.height ?? viewport.height });
    for (const appearance of appearances) {
      const outputPath = `screenshots/${scenario.name}.${appearance.language}${fileSuffix}`;
      const recordError = (error: unknown): void => void errors.add(summarizeError(error));
      errors.clear();
      await runScenario(page, previewUrl, scenario, { ...appearance, fontScale }).catch(recordError);
      await page.screenshot({ path: path.join(REPOSITORY_ROOT, outputPath) }).catch(recordError);

      console.log(errors.size === 0 ? outputPath : [`FAILED ${outputPath}`, ...errors].join('\n  '));
      if (errors.size > 0) exitCode = 1;
      for (const fault of await auditLayout(page, appearance.language)) {
        if (!reportedFaults.has(fault)) console.log(`  AUDIT ${fault}`);
        reportedFaults.add(fault);
      }
    }
  }
  return exitCode;
}

runCli(captureScreenshots);
