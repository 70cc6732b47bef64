/** The Latin and Arabic spellings of each consonant. Sounds that transliteration confuses share one entry. */
export const SPELLINGS_BY_CONSONANT = {
  b: ['b', 'p', 'ب', 'پ'],
  d: ['d', 'د', 'ض'],
  f: ['f', 'v', 'ph', 'ف', 'ڤ'],
  g: ['g', 'j', 'gh', 'ج', 'غ', 'چ'],
  k: ['k', 'c', 'q', 'kh', 'ك', 'ق', 'خ'],
  ks: ['x'],
  l: ['l', 'ل'],
  m: ['m', 'م'],
  n: ['n', 'ن'],
  r: ['r', 'ر'],
  s: ['s', 'z', 'ce', 'ci', 'cy', 'س', 'ص', 'ز', 'ذ', 'ظ'],
  t: ['t', 'th', 'ت', 'ط', 'ث'],
  x: ['sh', 'ch', 'ش'],
};
