export { useNearbyAtmsAction } from './atms/hooks/useNearbyAtmsAction';
export { atmsScreens, type AtmsParamList } from './atms/routes';
export { useComparePricesAction } from './prices/hooks/useComparePricesAction';
export { pricesScreens, type PricesParamList } from './prices/routes';
