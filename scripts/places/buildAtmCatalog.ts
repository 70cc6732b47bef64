import { listBankNameKeys } from '@safi/core/places';
import { coordinatesSchema } from '@safi/core/reference';
import { z } from 'zod';

import type { AtmCatalog, CatalogAtm } from '../../functions/src/places/catalogFiles';

const OPEN_STREET_MAP = {
  name: 'OpenStreetMap',
  credit: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};
const NAME_TAGS = ['brand', 'operator', 'name'].flatMap((tag) => [`${tag}:en`, `${tag}:ar`, tag]);
const CLOSED_ACCESS_VALUES = ['private', 'no'];
const LATIN_LETTER = /\p{Script=Latin}/u;
const ARABIC_LETTER = /\p{Script=Arabic}/u;

const tagsSchema = z.record(z.string(), z.unknown()).default({});
const pointSchema = z.object({ lat: z.number().optional(), lon: z.number().optional() });

const overpassSchema = z.object({
  remark: z.never('the export has a remark, so Overpass did not complete the query').optional(),
  osm3s: z.object({ timestamp_osm_base: z.iso.datetime() }),
  elements: z.array(
    pointSchema.extend({ type: z.string(), id: z.int(), tags: tagsSchema, center: pointSchema.optional() }),
  ),
});

const geoJsonSchema = z.object({
  timestamp: z.iso.datetime(),
  features: z.array(
    z.object({ id: z.string(), properties: tagsSchema, geometry: z.object({ coordinates: z.array(z.unknown()) }) }),
  ),
});

interface OsmElement {
  id: string;
  tags: Record<string, unknown>;
  latitude: unknown;
  longitude: unknown;
}

function parseExport(content: unknown): { timestamp: string; elements: OsmElement[] } {
  if (z.object({ type: z.literal('FeatureCollection') }).safeParse(content).success) {
    const { timestamp, features } = geoJsonSchema.parse(content);
    const elements = features.map(({ id, properties, geometry }) => {
      const [longitude, latitude] = geometry.coordinates;
      return { id, tags: properties, latitude, longitude };
    });
    return { timestamp, elements };
  }
  const overpassExport = overpassSchema.parse(content);
  const elements = overpassExport.elements.map((element) => {
    const { lat, lon } = element.center ?? element;
    return { id: `${element.type}/${element.id}`, tags: element.tags, latitude: lat, longitude: lon };
  });
  return { timestamp: overpassExport.osm3s.timestamp_osm_base, elements };
}

function toAtm({ id, tags, ...point }: OsmElement): CatalogAtm | undefined {
  const position = coordinatesSchema.safeParse(point).data;
  const isAtm = tags.amenity === 'atm' || tags.atm === 'yes';
  if (!position || !isAtm || CLOSED_ACCESS_VALUES.some((value) => value === tags.access)) return undefined;

  const names = NAME_TAGS.map((tag) => tags[tag])
    .filter((name) => typeof name === 'string')
    .filter((name) => /\p{L}/u.test(name) && listBankNameKeys(name).length > 0);
  return {
    id,
    ...position,
    name: names.find((name) => LATIN_LETTER.test(name)) ?? names[0],
    nameAr: names.find((name) => ARABIC_LETTER.test(name)),
    isAlwaysOpen: tags.opening_hours === '24/7' || undefined,
    acceptsDeposits: tags.cash_in === 'yes' || undefined,
  };
}

/** Merges Overpass JSON and overpass-turbo GeoJSON exports. The catalogue takes the date of the oldest. */
export function buildAtmCatalog(exportContents: readonly unknown[]): AtmCatalog {
  const osmExports = exportContents.map(parseExport);
  const atms = osmExports.flatMap(({ elements }) => elements.flatMap((element) => toAtm(element) ?? []));
  const [updatedOn] = osmExports.map(({ timestamp }) => timestamp.slice(0, 10)).sort();
  if (!updatedOn || atms.length === 0) throw new Error('the exports hold no public ATM with a position');
  return { source: { ...OPEN_STREET_MAP, updatedOn }, atms: [...new Map(atms.map((atm) => [atm.id, atm])).values()] };
}
