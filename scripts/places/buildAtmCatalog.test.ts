import { buildAtmCatalog } from './buildAtmCatalog';

const TIMESTAMP = '2026-11-20T08:00:00Z';
const NODE = { type: 'node', id: 1, lat: 30.1, lon: 31.2, tags: { amenity: 'atm' } };
const ATM = { id: 'node/1', latitude: 30.1, longitude: 31.2 };

function buildExport(...elements: object[]) {
  return { osm3s: { timestamp_osm_base: TIMESTAMP }, elements };
}

test('reads the names and services of a node', () => {
  const tags = { amenity: 'atm', operator: 'بنك النيل', name: 'Nile Bank', opening_hours: '24/7', cash_in: 'yes' };

  expect(buildAtmCatalog([buildExport({ ...NODE, tags })]).atms).toEqual([
    { ...ATM, name: 'Nile Bank', nameAr: 'بنك النيل', isAlwaysOpen: true, acceptsDeposits: true },
  ]);
});

test('takes the centre of a bank building that has an ATM', () => {
  const way = { type: 'way', id: 2, center: { lat: 30.1, lon: 31.2 }, tags: { amenity: 'bank', atm: 'yes' } };

  expect(buildAtmCatalog([buildExport(way)]).atms).toEqual([{ ...ATM, id: 'way/2' }]);
});

test('reads GeoJSON, whose longitude comes first', () => {
  const features = [{ id: 'node/1', properties: NODE.tags, geometry: { coordinates: [31.2, 30.1] } }];

  expect(buildAtmCatalog([{ type: 'FeatureCollection', timestamp: TIMESTAMP, features }]).atms).toEqual([ATM]);
});

test('lists an ATM of two exports once', () => {
  expect(buildAtmCatalog([buildExport(NODE), buildExport(NODE)]).atms).toEqual([ATM]);
});

test('skips a private ATM', () => {
  const privateNode = { ...NODE, id: 2, tags: { amenity: 'atm', access: 'private' } };

  expect(buildAtmCatalog([buildExport(NODE, privateNode)]).atms).toEqual([ATM]);
});

test('refuses an export that timed out', () => {
  expect(() => buildAtmCatalog([{ ...buildExport(NODE), remark: 'runtime error' }])).toThrow(/did not complete/);
});
