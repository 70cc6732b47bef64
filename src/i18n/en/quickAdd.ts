export const quickAdd = {} as const;
