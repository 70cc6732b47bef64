export const incomeSplit = {} as const;
