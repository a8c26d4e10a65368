import { createReadStream } from 'node:fs';

export const MAX_LINE_LENGTH = 1_000_000;
export const LINE_BREAK_PATTERN = /\r\n|\n|\r/;

const READ_ERROR_MESSAGES: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EISDIR: 'it is a directory',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'it is not UTF-8 text. Unpack an archive, or save a spreadsheet as "CSV UTF-8"',
};

/** Streams a UTF-8 file without its BOM. Invalid bytes throw, so that no name is stored garbled. */
export async function* readTextChunks(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const bytes of createReadStream(filePath)) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot read ${filePath}: ${READ_ERROR_MESSAGES[code] ?? message}.`, { cause });
  }
}

export interface TextLine {
  lineNumber: number;
  text: string;
}

/** Streams the lines that are not blank. Unlike node:readline, it bounds a line's length. */
export async function* readTextLines(filePath: string): AsyncGenerator<TextLine> {
  let lineNumber = 0;
  let remainder = '';
  for await (const chunk of readTextChunks(filePath)) {
    // A CR at the end of a chunk stays in the remainder, because its LF may follow.
    const lines = (remainder + chunk).split(/\r\n|\n|\r(?!$)/);
    remainder = lines.pop() ?? '';
    for (const text of lines) {
      lineNumber += 1;
      if (text.trim() !== '') yield { lineNumber, text };
    }
    if (remainder.length > MAX_LINE_LENGTH) {
      throw new Error(
        `Line ${lineNumber + 1} is longer than ${MAX_LINE_LENGTH} characters. Each record must be on a line of its own.`,
      );
    }
  }
  if (remainder.trim() !== '') yield { lineNumber: lineNumber + 1, text: remainder };
}
