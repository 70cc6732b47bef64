import type { ResponseOf } from '@safi/core/api';
import type { LocalDate } from '@safi/core/calendar';
import type { PriceQuote } from '@safi/core/places';
import { createLazyGetter } from '@safi/core/primitives';
import type { Coordinates } from '@safi/core/reference';

import type { CatalogLoaders } from './catalogFiles';
import { createSpatialIndex } from './spatialIndex';

/** More than the app lists at once, so that it can filter by bank without telling the server which one. */
const MAX_ATM_COUNT = 100;
export const MAX_QUOTE_COUNT = 25;

export interface Catalogs {
  findAtms: (position: Coordinates) => ResponseOf<'findAtms'>;
  findPrices: (barcode: string, position: Coordinates, earliestDate: LocalDate) => ResponseOf<'findPrices'>;
}

/** Loads and indexes each catalogue on its first lookup, so that no other function loads it. */
export function createCatalogs({ loadAtmCatalog, loadPriceCatalog }: CatalogLoaders): Catalogs {
  const getAtmIndex = createLazyGetter(() => {
    const catalog = loadAtmCatalog();
    return { catalog, findNearest: createSpatialIndex(catalog?.atms ?? []) };
  });
  const getStoreIndex = createLazyGetter(() => {
    const catalog = loadPriceCatalog();
    return { catalog, findNearest: createSpatialIndex(catalog?.stores ?? []) };
  });

  return {
    findAtms(position) {
      const { catalog, findNearest } = getAtmIndex();
      const atms = findNearest(position, MAX_ATM_COUNT).map(({ point, distanceKm }) => ({ ...point, distanceKm }));
      return { atms, catalogSource: catalog?.source };
    },
    findPrices(barcode, position, earliestDate) {
      const { catalog, findNearest } = getStoreIndex();
      const product = catalog?.products[barcode];
      const recentPrices = product?.prices.filter(({ observedOn }) => observedOn >= earliestDate) ?? [];
      const pricesByStore = new Map(recentPrices.map(({ storeIndex, ...price }) => [storeIndex, price]));

      const stores = findNearest(position, MAX_QUOTE_COUNT, (index) => pricesByStore.has(index));
      const quotes = stores.flatMap(({ point, index, distanceKm }): PriceQuote[] => {
        const price = pricesByStore.get(index);
        return price ? [{ ...price, store: point.name, source: 'catalog', distanceKm }] : [];
      });
      return { productName: product?.name, quotes, catalogSource: catalog?.source };
    },
  };
}
