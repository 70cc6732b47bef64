export const zakat = {} as const;
