import { foldName } from '../cities';
import { readTextLines } from './textFile';

const DELIMITERS = [',', ';', '\t', '|'];
export const MAX_HEADER_LINE_NUMBER = 50;

export interface CsvSchema<Column extends string> {
  /** The header names of each column, best first. Case, spaces and punctuation are ignored. */
  headerNames: Record<Column, string[]>;
  /** A header must have every column of at least one of these sets. */
  requiredColumnSets: Column[][];
}

export interface CsvHeader {
  lineNumber: number;
  delimiter: string;
}

function normalizeHeaderName(name: string): string {
  return foldName(name).replaceAll(' ', '');
}

/** Maps each column of `schema` to the index of its field, or to -1. */
export function mapFieldIndexes<Column extends string>(
  headerFields: string[],
  schema: CsvSchema<Column>,
): Map<Column, number> {
  const fieldNames = headerFields.map(normalizeHeaderName);
  const columns = Object.keys(schema.headerNames) as Column[];
  return new Map(
    columns.map((column) => {
      const indexes = schema.headerNames[column].map((name) =>
        fieldNames.indexOf(normalizeHeaderName(name)),
      );
      return [column, indexes.find((index) => index !== -1) ?? -1];
    }),
  );
}

function listMissingColumns<Column extends string>(
  fieldIndexes: Map<Column, number>,
  schema: CsvSchema<Column>,
): Column[] {
  const missingSets = schema.requiredColumnSets.map((columns) =>
    columns.filter((column) => fieldIndexes.get(column) === -1),
  );
  return missingSets.sort((first, second) => first.length - second.length)[0] ?? [];
}

/** Finds the first line that names the required columns, below any title lines. */
export async function findCsvHeader<Column extends string>(
  filePath: string,
  schema: CsvSchema<Column>,
): Promise<CsvHeader> {
  const expectedColumns = schema.requiredColumnSets.map((columns) => columns.join(', '));
  let errorMessage = `Found no header row. Expected the columns ${expectedColumns.join('; or ')}.`;
  let maxKnownCount = 0;
  let isEmpty = true;

  for await (const { lineNumber, text } of readTextLines(filePath)) {
    isEmpty = false;
    if (lineNumber > MAX_HEADER_LINE_NUMBER) break;
    for (const delimiter of DELIMITERS) {
      const fieldIndexes = mapFieldIndexes(text.split(delimiter), schema);
      const missingColumns = listMissingColumns(fieldIndexes, schema);
      if (missingColumns.length === 0) return { lineNumber, delimiter };

      const knownCount = [...fieldIndexes.values()].filter((index) => index !== -1).length;
      if (knownCount > maxKnownCount) {
        maxKnownCount = knownCount;
        errorMessage = `The header on line ${lineNumber} lacks these columns: ${missingColumns.join(', ')}.`;
      }
    }
  }
  throw new Error(isEmpty ? 'The file is empty.' : errorMessage);
}
