export const installments = {} as const;
