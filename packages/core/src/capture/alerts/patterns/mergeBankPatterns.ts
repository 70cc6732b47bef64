import { RE2JS, RE2JSException } from 're2js';

import { bankPatternSchema, type BankPattern } from './bankPattern';

export interface CompiledBankPattern extends BankPattern {
  compiledRegex: RE2JS;
}

/** RE2 never backtracks: a match costs at most the program size times the length of the text. */
const MAX_PROGRAM_SIZE = 500;

function compileBankPattern(candidate: unknown): CompiledBankPattern | undefined {
  const { data: pattern } = bankPatternSchema.safeParse(candidate);
  if (!pattern) return undefined;
  try {
    const compiledRegex = RE2JS.compile(pattern.regex, RE2JS.DOTALL);
    return compiledRegex.programSize() <= MAX_PROGRAM_SIZE ? { ...pattern, compiledRegex } : undefined;
  } catch (error) {
    // A syntax error in one server-written pattern must not stop the parser.
    if (error instanceof RE2JSException) return undefined;
    throw error;
  }
}

/** Returns the highest usable version of each id. A malformed or oversized pattern replaces nothing. */
export function mergeBankPatterns(
  bundledPatterns: readonly BankPattern[],
  serverPatterns: readonly unknown[],
): CompiledBankPattern[] {
  const patternById = new Map<string, CompiledBankPattern>();
  for (const pattern of [...bundledPatterns, ...serverPatterns].map(compileBankPattern)) {
    if (pattern && pattern.version > (patternById.get(pattern.id)?.version ?? 0)) patternById.set(pattern.id, pattern);
  }
  return [...patternById.values()];
}
