import { z } from 'zod';

import type { CsvSchema } from './csvHeader';
import { COORDINATE_HEADER_NAMES } from './parsePoint';
import { readCsvRows } from './readCsvRows';
import { cleanValue, type SourceRow } from './sourceRow';
import { readTextLines, type TextLine } from './textFile';

export type AddressColumn = 'number' | 'street' | 'city' | 'postcode' | 'lat' | 'lng';

const CSV_SCHEMA: CsvSchema<AddressColumn> = {
  headerNames: {
    number: ['number', 'house number', 'addr:housenumber', 'street number'],
    street: ['street', 'street name', 'addr:street'],
    city: ['city', 'town', 'addr:city'],
    postcode: ['postcode', 'postal code', 'zip', 'zip code', 'addr:postcode'],
    ...COORDINATE_HEADER_NAMES,
  },
  requiredColumnSets: [['number', 'street', 'lat', 'lng']],
};

const valueSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => cleanValue(String(value ?? '')));

const featureSchema = z.object({
  properties: z.object({
    number: valueSchema,
    street: valueSchema,
    city: valueSchema,
    postcode: valueSchema,
  }),
  geometry: z.object({ type: z.literal('Point'), coordinates: z.array(valueSchema) }).nullish(),
});

function parseFeature({ lineNumber, text }: TextLine): SourceRow<AddressColumn> {
  try {
    const { properties, geometry } = featureSchema.parse(JSON.parse(text));
    const [lng = '', lat = ''] = geometry?.coordinates ?? [];
    return { lineNumber, values: { ...properties, lat, lng } };
  } catch (error) {
    const reason = error instanceof SyntaxError ? 'not valid JSON' : 'not a GeoJSON Point feature';
    return { lineNumber, reason };
  }
}

/** Tells the formats apart by the first line, because `.geojson` names both kinds of GeoJSON. */
async function isGeoJsonLines(filePath: string): Promise<boolean> {
  for await (const { text } of readTextLines(filePath)) {
    if (/^\s*([{[]\s*$|\[\s*\{)|"FeatureCollection"/.test(text)) {
      throw new Error(
        'The file is one JSON document. Expected GeoJSON lines, with one Feature on each line.',
      );
    }
    return text.trimStart().startsWith('{');
  }
  throw new Error('The file is empty.');
}

/** Streams the rows of an OpenAddresses file, as CSV or as GeoJSON lines. */
export async function* readAddressRows(filePath: string): AsyncGenerator<SourceRow<AddressColumn>> {
  if (await isGeoJsonLines(filePath)) {
    for await (const line of readTextLines(filePath)) yield parseFeature(line);
  } else {
    yield* readCsvRows(filePath, CSV_SCHEMA);
  }
}
