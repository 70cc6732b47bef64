/** Each rule gives one possible dictionary form of a normalized word, with a stem of three letters or more. */
export const INFLECTION_RULES: readonly (readonly [inflectedForm: RegExp, replacement: string])[] = [
  // English plurals: "sandwiches", "batteries".
  [/^(.{2,}(?:ch|sh|ss|x|o))es$/, '$1'],
  [/^(.{3,})ies$/, '$1y'],
  // Attached prepositions: "بتاكسي", "لدكتور", "عالغدا".
  [/^(?:[عف]ال|[بل])(.{3,})$/, '$1'],
  // Duals and plurals: "تذكرتين", "وجبات", "كتابين", "كورسات".
  [/^(.{3,})(?:تين|تان|ات)$/, '$1ه'],
  [/^(.{3,})(?:ين|ات)$/, '$1'],
  // The accusative: "قميصا".
  [/^(.{3,})ا$/, '$1'],
];
