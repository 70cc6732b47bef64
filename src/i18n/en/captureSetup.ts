export const captureSetup = {} as const;
