import { strFromU8 } from 'fflate';

const SECURITY_HANDLER = /\/Filter\s*\/Standard\b/;
const VERSION_4 = /\/V\s+4\b/;
const KEY_LENGTH = /\/Length\s+\d+/g;

/**
 * Version 4 of PDF encryption has a 128-bit key whatever its `/Length` says. pdf.js obeys a wrong length, and then
 * rejects every password, also the empty one. Returns a copy without that entry, or undefined for another version.
 */
export function removeKeyLength(bytes: Uint8Array): Uint8Array | undefined {
  const text = strFromU8(bytes, true);
  const handlerIndex = text.search(SECURITY_HANDLER);
  const startIndex = text.lastIndexOf('obj', handlerIndex);
  const dictionary = text.slice(startIndex, text.indexOf('endobj', handlerIndex));
  if (handlerIndex < 0 || !VERSION_4.test(dictionary)) return undefined;
  const copy = new Uint8Array(bytes);
  for (const { 0: entry, index } of dictionary.matchAll(KEY_LENGTH))
    copy.fill(' '.charCodeAt(0), startIndex + index, startIndex + index + entry.length);
  return copy;
}
