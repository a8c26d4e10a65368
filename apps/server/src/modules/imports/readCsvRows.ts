import { Readable } from 'node:stream';

import { CsvError, parse } from 'csv-parse';

import { findCsvHeader, mapFieldIndexes, type CsvSchema } from './csvHeader';
import { cleanValue, type SourceRow } from './sourceRow';
import { LINE_BREAK_PATTERN, MAX_LINE_LENGTH, readTextChunks } from './textFile';

// With relax_quotes, a field that opens a quote and never closes it absorbs the following rows.
const UNCLOSED_QUOTE_PATTERN = /^"[^"]*[\r\n]/;

function createUnclosedQuoteError(lineNumber: number): Error {
  return new Error(`The row on line ${lineNumber} opens a quote (") that is never closed.`);
}

async function* readRecords(
  filePath: string,
  delimiter: string,
): AsyncGenerator<{ lineNumber: number; fields: string[] }> {
  const records: AsyncIterable<string[]> = Readable.from(readTextChunks(filePath)).compose(
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_LINE_LENGTH,
    }),
  );
  // The parser's own count gives the last line of a record, and counts a quoted CRLF twice.
  let lineNumber = 1;
  try {
    for await (const fields of records) {
      if (fields.some((field) => UNCLOSED_QUOTE_PATTERN.test(field))) {
        throw createUnclosedQuoteError(lineNumber);
      }
      yield { lineNumber, fields };
      lineNumber += fields.join(delimiter).split(LINE_BREAK_PATTERN).length;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw createUnclosedQuoteError(lineNumber);
    throw new Error(`The row on line ${lineNumber} is not valid CSV: ${error.message}.`, {
      cause: error,
    });
  }
}

/** Streams the data rows of a CSV file. A column that the file lacks has the value "". */
export async function* readCsvRows<Column extends string>(
  filePath: string,
  schema: CsvSchema<Column>,
): AsyncGenerator<SourceRow<Column>> {
  const header = await findCsvHeader(filePath, schema);
  let headerFields: string[] = [];
  let fieldIndexes = new Map<Column, number>();

  for await (const { lineNumber, fields } of readRecords(filePath, header.delimiter)) {
    if (lineNumber <= header.lineNumber) {
      headerFields = fields;
      fieldIndexes = mapFieldIndexes(fields, schema);
      continue;
    }

    const fieldCount = fields.findLastIndex((field) => field.trim() !== '') + 1;
    if (fieldCount > headerFields.length) {
      const reason = 'more fields than the header; quote each value that contains the delimiter';
      yield { lineNumber, reason };
    } else if (fieldCount > 0) {
      const values = {} as Record<Column, string>;
      for (const [column, index] of fieldIndexes) values[column] = cleanValue(fields[index] ?? '');
      yield { lineNumber, values };
    }
  }
}
