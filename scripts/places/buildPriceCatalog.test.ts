import { buildPriceCatalog } from './buildPriceCatalog';

const BARCODE = '2000000000015';
const LOCATION = {
  id: 7,
  osm_name: null,
  osm_brand: 'Corner Shop',
  osm_address_country_code: 'GB',
  osm_lat: 51.5,
  osm_lon: -0.1,
};
const ROW = {
  type: 'PRODUCT',
  product_code: BARCODE,
  price: 1.15,
  currency: 'GBP',
  date: '2026-12-01',
  location_id: 7,
  duplicate_of: null,
  owner: 'someone',
};
const PRICE = { storeIndex: 0, amountMinor: 115, currency: 'GBP', observedOn: '2026-12-01' };

function buildCatalog(prices: object[]) {
  const locations = [
    LOCATION,
    { ...LOCATION, id: 8, osm_address_country_code: 'FR' },
    { ...LOCATION, id: 9, osm_lat: null },
  ];
  const products = [{ code: BARCODE, product_name: 'Milk' }];
  return buildPriceCatalog({ locations, prices, products }, new Set(['GB']), '2027-01-08');
}

test('joins a price to its store and product, without its contributor', async () => {
  const { stores, products } = await buildCatalog([ROW]);

  expect(stores).toEqual([{ name: 'Corner Shop', latitude: 51.5, longitude: -0.1 }]);
  expect(products).toEqual({ [BARCODE]: { name: 'Milk', prices: [PRICE] } });
});

test('keeps the latest price of a store', async () => {
  const { products } = await buildCatalog([
    { ...ROW, price: 1, date: '2026-10-01' },
    ROW,
    { ...ROW, price: 2, date: '2026-11-01' },
  ]);

  expect(products[BARCODE]?.prices).toEqual([PRICE]);
});

test.each([
  { type: 'CATEGORY' },
  { price: 0 },
  { currency: null },
  { date: '2030-01-01' },
  { duplicate_of: 3 },
  { location_id: 8 },
  { location_id: 9 },
  { product_code: '123' },
])('skips a row with %j', async (fields) => {
  await expect(buildCatalog([{ ...ROW, ...fields }])).rejects.toThrow('no usable price in GB');
});
