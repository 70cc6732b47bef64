export const dataExport = {} as const;
