import { normalizeForSearch } from '@safi/core/language';
import type { LucideIcon } from 'lucide-react-native';

import type { Tint } from '@/theme';

export type PickerValue = string | number;

export interface PickerOption<Value extends PickerValue = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tint?: Tint;
  /** Other text that finds the option, such as its name in the other language. */
  keywords?: string;
}

const IGNORED_CHARACTERS = /[\s.'’-]/g;

/** Returns a function that finds the options holding every word of a query, in their original order. */
export function createOptionSearch<Option extends PickerOption<PickerValue>>(
  options: readonly Option[],
): (query: string) => readonly Option[] {
  const normalizeText = (text: string): string => normalizeForSearch(text).replace(IGNORED_CHARACTERS, '');
  let searchTexts: string[] | undefined;

  return (query) => {
    if (query.trim() === '') return options;
    searchTexts ??= options.map(({ label, description, keywords }) =>
      normalizeText([label, description, keywords].join()),
    );
    const words = query.split(/\s+/).map(normalizeText);
    return options.filter((_, index) => words.every((word) => searchTexts?.[index]?.includes(word)));
  };
}
