export { listBankNameKeys, markOwnBankAtms, type MarkedAtm } from './atms';
export { isCanonicalBarcode, parseBarcode } from './barcode';
export { comparePrices, type PriceComparison } from './comparePrices';
export { calculateBearing, roundCoordinates, SEARCH_DECIMAL_COUNT, SEARCH_RADIUS_KM } from './coordinates';
export {
  catalogSourceSchema,
  isPublishableName,
  MAX_PUBLIC_NAME_LENGTH,
  nearbyAtmSchema,
  priceQuoteSchema,
  type CatalogSource,
  type NearbyAtm,
  type PriceQuote,
} from './schemas';
