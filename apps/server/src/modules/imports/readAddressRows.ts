import { z } from 'zod';

import { MAX_HEADER_LINE_NUMBER, type CsvSchema } from './csvHeader';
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

// The start of indented JSON, of an array, or of a FeatureCollection.
const JSON_DOCUMENT_PATTERN = /^\s*([{[]\s*$|\[\s*\{)|"FeatureCollection"/;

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

/** Returns the line number of the first GeoJSON feature below any title, or null for a CSV file. */
async function findFirstFeatureLine(filePath: string): Promise<number | null> {
  for await (const { lineNumber, text } of readTextLines(filePath)) {
    if (lineNumber > MAX_HEADER_LINE_NUMBER) break;
    if (JSON_DOCUMENT_PATTERN.test(text)) {
      throw new Error(
        'The file is one JSON document. Expected GeoJSON lines, with one Feature on each line.',
      );
    }
    if (/^\s*\{\s*"/.test(text)) return lineNumber;
  }
  return null;
}

/** Streams the rows of an OpenAddresses file, as CSV or as GeoJSON lines. */
export async function* readAddressRows(filePath: string): AsyncGenerator<SourceRow<AddressColumn>> {
  const firstLineNumber = await findFirstFeatureLine(filePath);
  if (firstLineNumber === null) {
    yield* readCsvRows(filePath, CSV_SCHEMA);
    return;
  }
  for await (const line of readTextLines(filePath)) {
    if (line.lineNumber >= firstLineNumber) yield parseFeature(line);
  }
}
