import { PriceCompareScreen } from './screens/PriceCompareScreen';
import { ProductPricesScreen } from './screens/ProductPricesScreen';

export type PricesParamList = {
  PriceCompare: undefined;
  ProductPrices: { barcode: string };
};

export const pricesScreens = { PriceCompare: PriceCompareScreen, ProductPrices: ProductPricesScreen };
