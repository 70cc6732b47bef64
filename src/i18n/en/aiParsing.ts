export const aiParsing = {} as const;
