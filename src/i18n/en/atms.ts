export const atms = {} as const;
