import { clearScreenDown, cursorTo, moveCursor } from 'node:readline';

import { formatCount, formatInteger } from '../../../src/core/common/text';
import type { BeaconReading } from '../../../src/core/scan/BeaconReading';
import type { BeaconTracker } from '../../../src/core/scan/BeaconTracker';
import type { CliContext } from '../CliContext';
import { truncateLine } from '../truncateLine';
import type { ScanOutput } from './ScanOutput';

const DEFAULT_TERMINAL_ROW_COUNT = 24;
/** The header, the summary and the line that holds the cursor. */
const RESERVED_LINE_COUNT = 3;

interface Column {
  readonly title: string;
  readonly width: number;
  readonly isNumeric: boolean;
  formatCell(reading: BeaconReading, nowMs: number): string | number | null | undefined;
}

function describeProximity({ basis, proximity }: BeaconReading): string {
  if (basis === 'uncalibrated') return 'uncalib.';
  return basis === 'stale' ? basis : proximity;
}

function formatAge({ lastSeenAt }: BeaconReading, nowMs: number): string | null {
  return lastSeenAt === null ? null : `${Math.max(0, Math.floor((nowMs - lastSeenAt) / 1000))}s`;
}

/** With separators, 79 characters wide. */
const COLUMNS: readonly Column[] = [
  { title: 'UUID', width: 36, isNumeric: false, formatCell: ({ uuid }) => uuid },
  { title: 'MAJOR', width: 5, isNumeric: true, formatCell: ({ major }) => major },
  { title: 'MINOR', width: 5, isNumeric: true, formatCell: ({ minor }) => minor },
  { title: 'RSSI', width: 5, isNumeric: true, formatCell: ({ rssi }) => rssi },
  { title: 'METERS', width: 8, isNumeric: true, formatCell: (row) => row.distanceM?.toFixed(2) },
  { title: 'PROXIMITY', width: 9, isNumeric: false, formatCell: describeProximity },
  { title: 'SEEN', width: 5, isNumeric: true, formatCell: formatAge },
];

function formatRow(getText: (column: Column) => string): string {
  return COLUMNS.map((column) => {
    const text = getText(column);
    return column.isNumeric ? text.padStart(column.width) : text.padEnd(column.width);
  }).join(' ');
}

function formatSummary({ beaconCount, lastOverflowMs }: BeaconTracker, rowCount: number): string {
  if (beaconCount === 0) return 'No beacons heard yet';
  const notes = [formatCount(beaconCount, 'beacon')];
  if (rowCount < beaconCount) notes.push(`${formatInteger(rowCount)} shown`);
  if (lastOverflowMs !== null) notes.push('and more beyond the limit; --json prints all');
  return notes.join(', ');
}

function formatTable(tracker: BeaconTracker, nowMs: number, maxRowCount: number): string[] {
  const rows = tracker
    .listBeacons()
    .slice(0, maxRowCount)
    .map((beacon) => beacon.getReading(tracker.settings))
    .map((reading) => formatRow((column) => String(column.formatCell(reading, nowMs) ?? '-')));
  return [formatRow(({ title }) => title), ...rows, formatSummary(tracker, rows.length)];
}

/** Redraws the table on a terminal, and prints all of its rows at the end. */
export function createTableOutput(
  { stdout, clock }: CliContext,
  tracker: BeaconTracker,
): ScanOutput {
  let drawnLineCount = 0;

  function drawLines(lines: readonly string[]): void {
    // One write, so that the terminal does not flicker.
    stdout.cork();
    if (drawnLineCount > 0) {
      cursorTo(stdout, 0);
      moveCursor(stdout, 0, -drawnLineCount);
      clearScreenDown(stdout);
    }
    stdout.write(`${lines.join('\n')}\n`);
    stdout.uncork();
    drawnLineCount = lines.length;
  }

  return {
    flush() {
      if (!stdout.isTTY) return;
      // Lines that scroll out of view cannot be redrawn.
      const maxRowCount = (stdout.rows || DEFAULT_TERMINAL_ROW_COUNT) - RESERVED_LINE_COUNT;
      const lines = formatTable(tracker, clock.getEpochMs(), Math.max(0, maxRowCount));
      drawLines(lines.map((line) => truncateLine(line, stdout)));
    },
    close: () => drawLines(formatTable(tracker, clock.getEpochMs(), Infinity)),
  };
}
