import type { AlertToken } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';

/** Returns the tags between the value at `index` and the previous value, or else the start of its sentence. */
export function collectLabelTags(tokens: readonly AlertToken[], index: number, minIndex: number): Set<Tag> {
  const tags = new Set<Tag>();
  // A label can stand on the line above its value.
  const lastIndex = tokens[index - 1]?.text === '\n' ? index - 2 : index - 1;
  for (let labelIndex = lastIndex; labelIndex >= minIndex && tokens[labelIndex]?.kind !== 'break'; labelIndex--)
    tokens[labelIndex]?.tags.forEach((tag) => tags.add(tag));
  return tags;
}
