import type { LocalDate } from '@safi/core/calendar';
import { parseAmount } from '@safi/core/language';
import { parseBarcode } from '@safi/core/places';
import { currencySchema } from '@safi/core/records';
import { coordinatesSchema } from '@safi/core/reference';
import { z } from 'zod';

import type { CatalogPrice, CatalogStore, PriceCatalog } from '../../functions/src/places/catalogFiles';

const OPEN_PRICES = {
  name: 'Open Prices',
  credit: 'Open Prices (ODbL), © OpenStreetMap contributors',
  url: 'https://prices.openfoodfacts.org',
};

type Rows = AsyncIterable<unknown> | Iterable<unknown>;

interface OpenPricesExport {
  locations: Rows;
  prices: Rows;
  products: Rows;
}

const optionalNameSchema = z.string().trim().min(1).optional().catch(undefined);
/** A decimal column is exported as a number or as a string. */
const decimalSchema = z.union([z.number(), z.string().min(1).transform(Number)]);

const locationSchema = z.object({
  id: z.int(),
  osm_name: optionalNameSchema,
  osm_brand: optionalNameSchema,
  osm_address_country_code: z.string().toUpperCase(),
  osm_lat: decimalSchema.pipe(coordinatesSchema.shape.latitude),
  osm_lon: decimalSchema.pipe(coordinatesSchema.shape.longitude),
});

const priceSchema = z.object({
  type: z.literal('PRODUCT'),
  product_code: z.string(),
  product_name: optionalNameSchema,
  price: decimalSchema.pipe(z.number().positive()),
  currency: currencySchema,
  date: z.iso.date(),
  location_id: z.int(),
  duplicate_of: z.null().optional(),
});

const productSchema = z.object({ code: z.string(), product_name: z.string().trim().min(1) });

async function* filterValidRows<Row>(rows: Rows, schema: z.ZodType<Row>): AsyncGenerator<Row> {
  for await (const row of rows) {
    const result = schema.safeParse(row);
    if (result.success) yield result.data;
  }
}

async function readStores(rows: Rows, countries: ReadonlySet<string>): Promise<Map<number, CatalogStore>> {
  const storesById = new Map<number, CatalogStore>();
  for await (const row of filterValidRows(rows, locationSchema)) {
    const name = row.osm_name ?? row.osm_brand;
    if (!name || !countries.has(row.osm_address_country_code)) continue;
    storesById.set(row.id, { name, latitude: row.osm_lat, longitude: row.osm_lon });
  }
  return storesById;
}

function upsertLatestPrice(prices: CatalogPrice[], price: CatalogPrice): void {
  const storedPrice = prices.find(({ storeIndex }) => storeIndex === price.storeIndex);
  if (!storedPrice) prices.push(price);
  else if (price.observedOn >= storedPrice.observedOn) Object.assign(storedPrice, price);
}

/** Keeps the latest price of each product at each named store in `countries`, and nothing about its contributor. */
export async function buildPriceCatalog(
  source: OpenPricesExport,
  countries: ReadonlySet<string>,
  today: LocalDate,
): Promise<PriceCatalog> {
  const storesById = await readStores(source.locations, countries);
  const storeIndexes = new Map([...storesById.keys()].map((id, index) => [id, index]));
  const products: PriceCatalog['products'] = {};
  let updatedOn = '';

  for await (const row of filterValidRows(source.prices, priceSchema)) {
    const { currency, date: observedOn } = row;
    const storeIndex = storeIndexes.get(row.location_id);
    const code = parseBarcode(row.product_code);
    const amount = parseAmount(String(row.price), currency, '.');
    if (storeIndex === undefined || !code.isValid || !amount.isValid || observedOn > today) continue;

    const product = (products[code.barcode] ??= { prices: [] });
    product.name ??= row.product_name;
    upsertLatestPrice(product.prices, { storeIndex, amountMinor: amount.amountMinor, currency, observedOn });
    if (observedOn > updatedOn) updatedOn = observedOn;
  }
  if (!updatedOn) throw new Error(`the export holds no usable price in ${[...countries].join(', ')}`);

  for await (const row of filterValidRows(source.products, productSchema)) {
    const code = parseBarcode(row.code);
    const product = code.isValid && products[code.barcode];
    if (product) product.name = row.product_name;
  }
  return { source: { ...OPEN_PRICES, updatedOn }, stores: [...storesById.values()], products };
}
