import { addDays, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import type { CatalogSource } from '@safi/core/places';
import { getInstitution, type Coordinates } from '@safi/core/reference';

import type { AtmCatalog, PriceCatalog } from '../../functions/src/places/catalogFiles';
import { createCatalogs, type Catalogs } from '../../functions/src/places/catalogs';

/** In the GS1 range for in-store use, so that none is a real product. `unlisted` has no price. */
export const SAMPLE_BARCODES = { milk: '2000000000015', rice: '2000000000022', unlisted: '2000000000039' };

const CAIRO = { latitude: 30.0444, longitude: 31.2357 };
const ALEXANDRIA = { latitude: 31.2018, longitude: 29.9158 };
const BANK_IDS = ['eg-nbe', 'eg-cib', 'eg-banque-misr', 'unnamed', 'eg-qnb', 'eg-cib', 'eg-alexbank', 'eg-hsbc'];
const STORE_NAMES = ['Corner Grocer', 'Nile Market', 'Garden City Foods', 'Family Hypermarket'];
const PRODUCTS = [
  { barcode: SAMPLE_BARCODES.milk, name: 'Full-cream milk, 1 L', pricesMinor: [52_00, 44_50, 56_95, 46_75] },
  { barcode: SAMPLE_BARCODES.rice, name: 'Egyptian rice, 1 kg', pricesMinor: [38_00, 41_25, 35_50] },
];

/** Spreads points along a spiral, each further from `center` than the one before. */
function getSpiralPoint(center: Coordinates, index: number, stepDegrees: number): Coordinates {
  const radius = stepDegrees * (index + 2);
  const angle = index * 2.4;
  return {
    latitude: center.latitude + radius * Math.cos(angle),
    longitude: center.longitude + radius * Math.sin(angle),
  };
}

function buildSampleSource(today: LocalDate): CatalogSource {
  return { name: 'Sample data', credit: 'Sample data, not real places', updatedOn: today };
}

function buildSampleAtms(today: LocalDate): AtmCatalog {
  const atms = [CAIRO, ALEXANDRIA].flatMap((center, cityIndex) =>
    BANK_IDS.map(getInstitution).map((bank, index) => ({
      id: `sample/${cityIndex}/${index}`,
      ...getSpiralPoint(center, index, 0.0012),
      name: bank?.shortName,
      nameAr: bank?.nameAr,
      isAlwaysOpen: index % 3 !== 2,
      acceptsDeposits: index % 4 === 2,
    })),
  );
  return { source: buildSampleSource(today), atms };
}

function buildSamplePrices(today: LocalDate): PriceCatalog {
  const products = PRODUCTS.map(({ barcode, name, pricesMinor }) => {
    const prices = pricesMinor.map((amountMinor, storeIndex) => {
      return { storeIndex, amountMinor, currency: 'EGP', observedOn: addDays(today, -3 * storeIndex) };
    });
    return [barcode, { name, prices }] as const;
  });
  return {
    source: buildSampleSource(today),
    stores: STORE_NAMES.map((name, index) => ({ name, ...getSpiralPoint(CAIRO, index, 0.003) })),
    products: Object.fromEntries(products),
  };
}

/** Invented ATMs in Cairo and Alexandria and prices in Cairo. The app shows their source as "Sample data". */
export function createSampleCatalogs(getNow: () => Instant): Catalogs {
  return createCatalogs({
    loadAtmCatalog: () => buildSampleAtms(getLocalDate(getNow(), 'UTC')),
    loadPriceCatalog: () => buildSamplePrices(getLocalDate(getNow(), 'UTC')),
  });
}
