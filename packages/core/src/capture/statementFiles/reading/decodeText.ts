import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { normalizeDigits } from '@safi/core/language';

import { AmbiguityError, StatementError } from '../errors';
import type { StatementSettings } from '../settings';

type Encoding = NonNullable<StatementSettings['encoding']>;

const BINARY_CHARACTERS = /[\0-\x08]/;
const UNDECODED_CHARACTERS = /[\0\ufffd]/;
const ENCODING_DEPENDENT_CHARACTER = /[^\0-\x7f£€\u00a0]/;
const CELL_BOUNDARY = /[\r\n\t,;"<>]/;
const EXAMPLE_LENGTH = 40;

/** Returns the first cell that the encoding affects. */
function findExample(text: string): string {
  const index = Math.max(0, text.search(ENCODING_DEPENDENT_CHARACTER));
  const cells = text.slice(Math.max(0, index - EXAMPLE_LENGTH / 2), index + EXAMPLE_LENGTH).split(CELL_BOUNDARY);
  return cells.find((cell) => ENCODING_DEPENDENT_CHARACTER.test(cell)) ?? cells.join(' ');
}

/** A byte-order mark outranks `encoding`. Without either, letters that are not UTF-8 are asked about. */
export function decodeText(bytes: Uint8Array, encoding?: Encoding): string {
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  if (encoding || !UNDECODED_CHARACTERS.test(text)) return text;

  // £, € and the no-break space have the same byte in both legacy encodings.
  const westernText = legacyHookDecode(bytes, 'windows-1252');
  if (!BINARY_CHARACTERS.test(westernText) && !ENCODING_DEPENDENT_CHARACTER.test(westernText)) return westernText;

  const encodings: Encoding[] = text.includes('\0')
    ? ['utf-16le', 'utf-16be']
    : ['windows-1256', 'windows-1252', 'utf-8'];
  const options = encodings.flatMap((candidate) => {
    const candidateText = legacyHookDecode(bytes, candidate);
    const isText = !BINARY_CHARACTERS.test(candidateText) && /\d\d/.test(normalizeDigits(candidateText));
    return isText ? [{ answer: { encoding: candidate }, reading: findExample(candidateText) }] : [];
  });
  if (options.length === 0) throw new StatementError('corrupt');
  throw new AmbiguityError({ setting: 'encoding', example: '', options });
}
