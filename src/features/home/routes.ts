export type HomeParamList = {
  AllTools: undefined;
  PinnedTools: undefined;
};

export const homeScreens = {};
