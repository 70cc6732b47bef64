export const debts = {} as const;
