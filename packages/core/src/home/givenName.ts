/** Words that are only the first half of a name, as in "عبد الرحمن". */
const NAME_PREFIXES = new Set(['عبد', 'أبو', 'ابو', 'أم', 'ام', 'abd', 'abdel', 'abdul', 'abu', 'abou']);

/** Returns the first name in `displayName`, or '' when it is blank. */
export function getGivenName(displayName: string): string {
  const words = displayName.trim().split(/\s+/);
  const wordCount = NAME_PREFIXES.has(words[0]?.toLowerCase() ?? '') ? 2 : 1;
  return words.slice(0, wordCount).join(' ');
}
