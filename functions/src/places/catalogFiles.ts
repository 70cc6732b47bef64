import type { CatalogSource, NearbyAtm, PriceQuote } from '@safi/core/places';
import type { Coordinates } from '@safi/core/reference';

export type CatalogAtm = Omit<NearbyAtm, 'distanceKm'>;
export type CatalogStore = Coordinates & { name: string };
export type CatalogPrice = Pick<PriceQuote, 'amountMinor' | 'currency' | 'observedOn'> & { storeIndex: number };

export interface AtmCatalog {
  source: CatalogSource;
  atms: CatalogAtm[];
}

export interface PriceCatalog {
  source: CatalogSource;
  stores: CatalogStore[];
  /** By canonical barcode, with the latest price of each store. */
  products: Record<string, { name?: string; prices: CatalogPrice[] }>;
}

/** Each loader returns undefined when nothing was imported. */
export interface CatalogLoaders {
  loadAtmCatalog: () => AtmCatalog | undefined;
  loadPriceCatalog: () => PriceCatalog | undefined;
}

export const ATM_CATALOG_FILE = 'atms.json';
export const PRICE_CATALOG_FILE = 'prices.json';
