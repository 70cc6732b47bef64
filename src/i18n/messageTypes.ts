interface EnglishPlural {
  one: string;
  other: string;
}

export type ArabicPluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The shape of an Arabic namespace: the keys of the English one, with six forms for each plural. */
export type ArabicMessages<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends EnglishPlural
      ? Record<ArabicPluralForm, string>
      : ArabicMessages<English[Key]>;
};

/** Other texts for some of the messages of `Tree`. */
export type MessageOverrides<Tree> = {
  [Key in keyof Tree]?: Tree[Key] extends string ? string : MessageOverrides<Tree[Key]>;
};

type PlaceholderName<Message> = Message extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : never;

/** A union with one member per message of `Tree`: its dotted key and the names of its parameters. */
export type MessageEntry<Tree, Prefix extends string = ''> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? { key: `${Prefix}${Key}`; parameterName: PlaceholderName<Tree[Key]> }
    : Tree[Key] extends EnglishPlural
      ? { key: `${Prefix}${Key}`; parameterName: 'count' | PlaceholderName<Tree[Key][keyof Tree[Key]]> }
      : MessageEntry<Tree[Key], `${Prefix}${Key}.`>;
}[keyof Tree & string];
