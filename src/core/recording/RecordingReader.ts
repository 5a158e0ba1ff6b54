import Papa from 'papaparse';

import { UserError } from '../common/errors';
import { RECORDING_COLUMNS, REQUIRED_COLUMNS, type RecordedSighting } from './recordingFormat';
import { RowError, RowParser } from './RowParser';

const DELIMITERS = [',', ';', '\t', '|'];
/** From a quotation mark at the start of a cell to the closing one, or to the end of the text. */
const QUOTED_CELL = /"(?<![^,;\t|\n\uFEFF]")[^"]*(?:""[^"]*)*"?/g;
/** Rows that may precede the header, such as a title or Excel's "sep=;". */
const MAX_PREAMBLE_ROW_COUNT = 20;
/** A row with this many of the required names is taken for the header. */
const MIN_HEADER_MATCH_COUNT = 3;
const MAX_ROW_LENGTH = 100_000;
const MISSING_HEADER = `It has no header row with the columns ${REQUIRED_COLUMNS.join(', ')}`;
const UNCLOSED_QUOTE = 'a quotation mark is misplaced or never closed';

interface Header {
  readonly delimiter: string;
  readonly columnNames: readonly string[];
  readonly rowParser: RowParser;
}

function createFileError(detail: string): UserError {
  return new UserError('Not a valid recording', { detail });
}

function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/^measured[\s-]?power$/, 'measured_power');
}

/** Makes each row one line that ends in LF. A final CR stays, because its LF may follow. */
function normalizeLineEnds(text: string): string {
  return text
    .replace(/\r\n|\r(?!$)/g, '\n')
    .replace(QUOTED_CELL, (cell) => cell.replaceAll('\n', ' '));
}

/**
 * Reads a recording from consecutive chunks of text, and retains at most one incomplete row. Rows
 * come out in time order. A fault throws a `UserError` that names the row as a spreadsheet numbers it.
 */
export class RecordingReader {
  private pendingText = '';
  private header: Header | null = null;
  private rowNumber = 0;
  private lastEpochMs = -Infinity;

  /** Returns the rows that `chunk` completes. */
  readChunk(chunk: string): RecordedSighting[] {
    const text = normalizeLineEnds(this.pendingText + chunk);
    const rowEnd = text.lastIndexOf('\n') + 1;
    this.pendingText = text.slice(rowEnd);
    const rows = this.readRows(text.slice(0, rowEnd));
    if (this.pendingText.length > MAX_ROW_LENGTH) {
      this.rowNumber++;
      throw this.createRowError(this.pendingText.includes('"') ? UNCLOSED_QUOTE : 'it is too long');
    }
    return rows;
  }

  /** Call once, after the last chunk. Returns the last row if it had no line end. */
  readEnd(): RecordedSighting[] {
    const rows = this.readRows(`${this.pendingText.trimEnd()}\n`);
    if (!this.header) throw createFileError(MISSING_HEADER);
    return rows;
  }

  /** `text` is empty or ends with a line end. */
  private readRows(text: string): RecordedSighting[] {
    const body = this.header ? text : this.consumeHeader(text);
    if (!this.header || body === '') return [];
    const { delimiter } = this.header;
    const { data, errors } = Papa.parse<string[]>(body, { delimiter, newline: '\n' });

    const rows: RecordedSighting[] = [];
    // The final line end yields one more, empty row.
    for (const cells of data.slice(0, errors[0]?.row ?? -1)) {
      this.rowNumber++;
      const row = this.readRow(cells, this.header);
      if (row) rows.push(row);
    }
    if (errors.length === 0) return rows;
    this.rowNumber++;
    throw this.createRowError(UNCLOSED_QUOTE);
  }

  /** Returns null for a blank row, a comment, and the repeated header of concatenated files. */
  private readRow(cells: string[], { rowParser, columnNames }: Header): RecordedSighting | null {
    if (cells.every((cell) => cell.trim() === '')) return null;
    try {
      const row = rowParser.parseRow(cells);
      if (row.epochMs < this.lastEpochMs) {
        throw new RowError('its time is earlier than that of the row above. Sort the rows by time');
      }
      this.lastEpochMs = row.epochMs;
      return row;
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const isHeader = cells.map(normalizeColumnName).join() === columnNames.join();
      if (isHeader || cells[0]?.startsWith('# ')) return null;
      throw this.createRowError(error.message);
    }
  }

  /** Searches the lines of `text` for the header, and returns the text after it. */
  private consumeHeader(text: string): string {
    let lineStart = 0;
    while (!this.header && lineStart < text.length) {
      if (this.rowNumber++ > MAX_PREAMBLE_ROW_COUNT) throw createFileError(MISSING_HEADER);
      const lineEnd = text.indexOf('\n', lineStart);
      this.header = this.parseHeader(text.slice(lineStart, lineEnd));
      lineStart = lineEnd + 1;
    }
    return text.slice(lineStart);
  }

  private parseHeader(line: string): Header | null {
    if (line.includes('\0')) throw createFileError('It is not UTF-8 text. Save it as “CSV UTF-8”');
    for (const delimiter of DELIMITERS) {
      const cells = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
      const columnNames = cells.map(normalizeColumnName);
      const missingColumns = REQUIRED_COLUMNS.filter((column) => !columnNames.includes(column));
      if (REQUIRED_COLUMNS.length - missingColumns.length < MIN_HEADER_MATCH_COUNT) continue;
      if (missingColumns.length > 0) {
        throw this.createRowError(`the header lacks ${missingColumns.join(', ')}`);
      }
      const repeatedColumn = RECORDING_COLUMNS.find(
        (column) => columnNames.indexOf(column) !== columnNames.lastIndexOf(column),
      );
      if (repeatedColumn) throw this.createRowError(`the header has ${repeatedColumn} twice`);
      return { delimiter, columnNames, rowParser: new RowParser(columnNames) };
    }
    return null;
  }

  private createRowError(cause: string): UserError {
    return createFileError(`Row ${this.rowNumber}: ${cause}`);
  }
}

/** Yields the rows of a recording in batches, and takes the next chunk only when asked for more. */
export async function* readRecording(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<RecordedSighting[]> {
  const reader = new RecordingReader();
  for await (const chunk of chunks) yield reader.readChunk(chunk);
  yield reader.readEnd();
}
