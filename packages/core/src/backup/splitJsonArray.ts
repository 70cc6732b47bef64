import { strFromU8 } from 'fflate';

const [QUOTE, BACKSLASH, COMMA, LEFT_BRACE, RIGHT_BRACE] = ['"', '\\', ',', '{', '}'].map((text) => text.charCodeAt(0));
const MIN_CHUNK_BYTES = 64_000;
/** Leaves room for a record that is far larger than any schema allows. */
const MAX_CHUNK_BYTES = 256_000;

/** Returns the offset of the first comma between two objects after `MIN_CHUNK_BYTES`, or the length of `bytes`. */
function findChunkEnd(bytes: Uint8Array, startOffset: number): number {
  const maxOffset = Math.min(bytes.length, startOffset + MAX_CHUNK_BYTES);
  let depth = 0;
  let isInString = false;
  for (let offset = startOffset; offset < maxOffset; offset += 1) {
    const byte = bytes[offset];
    if (byte === QUOTE) isInString = !isInString;
    else if (byte === BACKSLASH) offset += 1;
    else if (isInString) continue;
    else if (byte === LEFT_BRACE) depth += 1;
    else if (byte === RIGHT_BRACE) depth -= 1;
    else if (byte === COMMA && depth === 0 && offset - startOffset >= MIN_CHUNK_BYTES) return offset;
  }
  if (maxOffset < bytes.length)
    throw new RangeError(`no record ends within ${MAX_CHUNK_BYTES} bytes of ${startOffset}`);
  return maxOffset;
}

/** Yields a JSON array of objects as several short JSON arrays. `JSON.parse` can need 30 times the memory of its input. */
export function* splitJsonArray(bytes: Uint8Array): Generator<{ json: string; endOffset: number }> {
  for (let startOffset = 0; startOffset <= bytes.length;) {
    const endOffset = findChunkEnd(bytes, startOffset);
    const text = strFromU8(bytes.subarray(startOffset, endOffset));
    yield { json: `${startOffset > 0 ? '[' : ''}${text}${endOffset < bytes.length ? ']' : ''}`, endOffset };
    startOffset = endOffset + 1;
  }
}
