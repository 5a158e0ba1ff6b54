import { hex } from '@scure/base';

import { MAX_IDENTIFIER, parseIntegerText, UUID_PATTERN, uuidSchema } from '../beacon/fields';
import { formatSigned, quoteText } from '../common/text';
import { parseHexText } from '../frames/parseHexText';
import { RECORDING_COLUMNS, type RecordedSighting, type RecordingColumn } from './recordingFormat';

const MIN_INT8 = -128;
const MAX_INT8 = 127;
const MAX_QUOTED_LENGTH = 40;

const CANONICAL_INTEGER = /^(0|-?[1-9]\d*)$/;
const CANONICAL_HEX = /^([0-9a-f]{2})+$/;
const ZERO_FRACTION = /[.,](0{1,2}|0{4,})$/;
/** "1,000" and "1.000" do not match: each is either 1 or 1000, depending on the locale. */
const GROUPED_THOUSANDS = /^([1-9]\d?)(?:[\s'’]|[.,](?!000))(\d{3})$/;
const TIMESTAMP =
  /^(\d{4}[-/]\d\d[-/]\d\d)[T ]([01]?\d|2[0-3]):([0-5]\d):([0-5]\d)(?:[.,](\d+))? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

/** A fault in one row. `message` is in the user's words, and lacks the row number. */
export class RowError extends Error {}

function createCellError(column: RecordingColumn, text: string, expectation: string): RowError {
  const actual = text === '' ? 'empty' : quoteText(text, MAX_QUOTED_LENGTH);
  return new RowError(`${column} is ${actual}, but must be ${expectation}`);
}

function parseInteger(column: RecordingColumn, text: string, min: number, max: number): number {
  const value = CANONICAL_INTEGER.test(text)
    ? Number(text)
    : parseIntegerText(text.replace(ZERO_FRACTION, '').replace(GROUPED_THOUSANDS, '$1$2'));
  if (value >= min && value <= max) return value;
  throw createCellError(column, text, `a plain whole number from ${formatSigned(min)} to ${max}`);
}

function parseUuid(text: string): string {
  const uuid = UUID_PATTERN.test(text) ? text : uuidSchema.safeParse(text).data;
  if (!uuid) throw createCellError('uuid', text, '32 hex digits');
  return uuid;
}

function parseData(text: string): Uint8Array {
  try {
    return CANONICAL_HEX.test(text) ? hex.decode(text) : parseHexText(text);
  } catch {
    throw createCellError('data', text, 'the payload in hex, or empty');
  }
}

/** Returns NaN for a date or a zone that does not exist. */
function getMidnightEpochMs(date: string, zone: string): number {
  const isoDate = date.replaceAll('/', '-');
  // Date.parse turns 30 February into a day in March.
  if (new Date(isoDate).getUTCDate() !== Number(isoDate.slice(-2))) return NaN;
  const [, hours = '+00', minutes = '00'] = /^([+-]\d\d):?(\d\d)?$/.exec(zone) ?? [];
  return Date.parse(`${isoDate}T00:00:00${hours}:${minutes}`);
}

/** Converts the cells of a recording's rows, in the notations that spreadsheets save. */
export class RowParser {
  private readonly indexes: Readonly<Record<RecordingColumn, number>>;
  private readonly columnCount: number;
  /** Consecutive rows nearly always share their date, and parsing it dominates the cost of a row. */
  private lastDay = { date: '', zone: '', midnightEpochMs: NaN };

  constructor(columnNames: readonly string[]) {
    this.columnCount = columnNames.length;
    this.indexes = Object.fromEntries(
      RECORDING_COLUMNS.map((column) => [column, columnNames.indexOf(column)]),
    ) as Record<RecordingColumn, number>;
  }

  /** Throws a `RowError`. */
  parseRow(cells: readonly string[]): RecordedSighting {
    const { indexes, columnCount } = this;
    if (cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '') {
      throw new RowError(`it has ${cells.length} cells, but the header has ${columnCount}`);
    }
    const power = getCellText(cells, indexes.measured_power);
    const data = getCellText(cells, indexes.data);
    return {
      epochMs: this.parseTime(getCellText(cells, indexes.time)),
      sighting: {
        uuid: parseUuid(getCellText(cells, indexes.uuid)),
        major: parseInteger('major', getCellText(cells, indexes.major), 0, MAX_IDENTIFIER),
        minor: parseInteger('minor', getCellText(cells, indexes.minor), 0, MAX_IDENTIFIER),
        measuredPower: power ? parseInteger('measured_power', power, MIN_INT8, MAX_INT8) : null,
        rssi: parseInteger('rssi', getCellText(cells, indexes.rssi), MIN_INT8, MAX_INT8),
        address: getCellText(cells, indexes.address) || null,
        data: data ? parseData(data) : null,
        systemEstimate: null,
      },
    };
  }

  private parseTime(text: string): number {
    const [, date, hours, minutes, seconds, fraction = '', zone = ''] = TIMESTAMP.exec(text) ?? [];
    // Recordings are written in UTC, so a missing zone loses nothing. If digits of the fraction are
    // missing as well, a spreadsheet has reformatted the time and rounded the milliseconds.
    if (!date || (!zone && fraction.length < 3)) {
      const expectation =
        'ISO 8601 with milliseconds, like 2024-01-31T09:30:00.250Z. In a spreadsheet, keep this column as text';
      throw createCellError('time', text, expectation);
    }
    if (date !== this.lastDay.date || zone !== this.lastDay.zone) {
      const midnightEpochMs = getMidnightEpochMs(date, zone);
      if (Number.isNaN(midnightEpochMs)) throw createCellError('time', text, 'a date that exists');
      this.lastDay = { date, zone, midnightEpochMs };
    }
    const secondOfDay = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
    const milliseconds = Number(fraction.slice(0, 3).padEnd(3, '0'));
    return this.lastDay.midnightEpochMs + secondOfDay * 1000 + milliseconds;
  }
}

/** Returns "" for an absent cell. Removes the apostrophe that marks text for a spreadsheet. */
function getCellText(cells: readonly string[], index: number): string {
  const text = index < 0 ? '' : (cells[index] ?? '').trim();
  return text.startsWith("'") ? text.slice(1) : text;
}
