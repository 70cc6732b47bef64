export type CaptureSetupParamList = {
  CaptureSetup: undefined;
};

export const captureSetupScreens = {};
