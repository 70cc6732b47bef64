import type { Language } from '@safi/core/records';
import type { Page } from 'playwright-core';

import * as arabicMessages from '@/i18n/ar';
import * as englishMessages from '@/i18n/en';
import { findLayoutFaults, type LayoutFault } from './findLayoutFaults';

const MIN_FRAGMENT_LENGTH = 10;
const PARAMETER_PATTERN = /%\{\w+\}|\{\{\w+\}\}/;
const AMOUNT_PATTERN = /\d,\d{3}|\d\.\d{2}/;

function listMessages(catalog: unknown): string[] {
  return typeof catalog === 'string' ? [catalog] : Object.values(catalog as object).flatMap(listMessages);
}

const MESSAGES = { en: listMessages(englishMessages), ar: listMessages(arabicMessages) };

/** A name that the user typed may end in an ellipsis. The app's own words and amounts may not. */
function isAppText(text: string, language: Language): boolean {
  if (AMOUNT_PATTERN.test(text)) return true;
  return MESSAGES[language].some((message) => {
    const fragments = message.split(PARAMETER_PATTERN);
    if (fragments.length === 1) return text === message;
    return fragments.join('').length >= MIN_FRAGMENT_LENGTH && fragments.every((fragment) => text.includes(fragment));
  });
}

/** Returns a line for each clipped text, small target and missing label or role in the current state of `page`. */
export async function auditLayout(page: Page, language: Language): Promise<string[]> {
  const faults: LayoutFault[] = await page.evaluate(findLayoutFaults);
  return faults
    .filter(({ kind, text }) => kind !== 'truncated' || isAppText(text, language))
    .map(({ kind, text }) => `${kind}: ${text.replace(/\s+/g, ' ').slice(0, 60)}`);
}
