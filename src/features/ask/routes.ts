export type AskParamList = {
  Ask: undefined;
};

export const askScreens = {};
