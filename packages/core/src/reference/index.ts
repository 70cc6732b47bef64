export {
  BUILT_IN_CATEGORIES,
  getCategory,
  listCategories,
  type BuiltInCategoryId,
  type CategoryDefinition,
} from './categories';
export { findCategoryIdByName, getCategoryNameKey } from './categoryNames/findCategoryIdByName';
export { coordinatesSchema, type Coordinates } from './cities/coordinates';
export { getCityKey } from './cities/getCityKey';
export { citySchema, searchCities, type City } from './cities/searchCities';
export { COUNTRIES, getCountry } from './countries/countries';
export { getCurrencyLabel, getLocalizedCurrencyName } from './countries/currencyNames';
export { getWeekendDays } from './countries/weekends';
export { MOBILE_OPERATORS } from './institutions/data/mobileOperators';
export { getInstitution, listInstitutions } from './institutions/directory';
export { findInstitution, getSenderKey } from './institutions/findInstitution';
export type { Institution, InstitutionKind } from './institutions/institution';
export { findMobileOperator } from './institutions/mobileOperators';
export { searchInstitutions } from './institutions/searchInstitutions';
export { categorizeMerchant } from './merchants/categorizeMerchant';
export { extractFeatures, FEATURE_COUNT, type Features } from './merchants/classifier/extractFeatures';
export { applySoftmax, DEFAULT_REGION, encodeWeights } from './merchants/classifier/modelFormat';
export { cleanMerchantName } from './merchants/cleanMerchantName';
export { findCategoryId, findCategoryIdByLookup } from './merchants/findCategoryId';
export { findLeadingBrand } from './merchants/findLeadingBrand';
export { getMerchantKey } from './merchants/getMerchantKey';
export { getShopIndexKey, hasDifferentTradeWords, isSameShop } from './merchants/isSameShop';
export { getTradeVocabulary, listNameTerms } from './merchants/listNameTerms';
export { stripDescriptor } from './merchants/stripDescriptor';
export { getTermIndex, type Term } from './merchants/termIndex';
export type { TermsByCategory } from './merchants/termsByCategory';
