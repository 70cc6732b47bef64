export type CategoriesParamList = {
  Categories: undefined;
};

export const categoriesScreens = {};
