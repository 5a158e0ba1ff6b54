import Papa from 'papaparse';

import { UserError } from '../common/errors';
import { RECORDING_COLUMNS, REQUIRED_COLUMNS, type RecordedSighting } from './recordingFormat';
import { RowError, RowParser } from './RowParser';

const DELIMITERS = [',', ';', '\t', '|'];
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

/** Returns the index after the last line end that is outside quotation marks, or 0. */
function findLastRowEnd(text: string): number {
  let rowEnd = 0;
  let segmentStart = 0;
  text.split('"').forEach((segment, segmentIndex) => {
    const lineEnd = segmentIndex % 2 === 0 ? segment.lastIndexOf('\n') : -1;
    if (lineEnd >= 0) rowEnd = segmentStart + lineEnd + 1;
    segmentStart += segment.length + 1;
  });
  return rowEnd;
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
    // A final CR stays pending, because the next chunk may start with its LF.
    const text = (this.pendingText + chunk).replace(/\r\n|\r(?!$)/g, '\n');
    const rowEnd = findLastRowEnd(text);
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
