import type { HistoryEntry } from '../../../core/scan/BeaconReading';
import { HISTORY_SECONDS } from '../../../core/scan/RssiHistory';

const AXIS_STEP_DB = 10;
const AXIS_MARGIN_DB = 6;
const MAX_AXIS_INTERVAL_COUNT = 5;
const EMPTY_CHART_LEVEL = -70;
const TIME_DIVISION_COUNT = 6;
/** A longer gap interrupts the trace. */
const MAX_CONNECTED_GAP_SECONDS = 3;

/** Returns the values of the horizontal grid lines in dBm, from the top. */
export function getAxisTicks(history: readonly HistoryEntry[]): number[] {
  const levels = history.flatMap(({ rssi, smoothedRssi }) => [rssi, smoothedRssi]);
  if (levels.length === 0) levels.push(EMPTY_CHART_LEVEL);
  const top = Math.ceil((Math.max(...levels) + AXIS_MARGIN_DB) / AXIS_STEP_DB) * AXIS_STEP_DB;
  const span = top - (Math.min(...levels) - AXIS_MARGIN_DB);
  const step = Math.ceil(span / MAX_AXIS_INTERVAL_COUNT / AXIS_STEP_DB) * AXIS_STEP_DB;
  return Array.from({ length: Math.ceil(span / step) + 1 }, (_, index) => top - index * step);
}

interface ChartPaths {
  readonly grid: string;
  /** Very short segments, which round line caps draw as dots. */
  readonly rawDots: string;
  readonly rawLine: string;
  readonly smoothedLine: string;
}

/** Returns SVG path data for a plot area whose top left corner is the origin. */
export function getChartPaths(
  history: readonly HistoryEntry[],
  ticks: readonly number[],
  width: number,
  height: number,
): ChartPaths {
  const [top, bottom] = [Math.max(...ticks), Math.min(...ticks)];
  const getY = (dbm: number): string => ((height * (top - dbm)) / (top - bottom)).toFixed(1);
  const getX = (ageSeconds: number): string =>
    (width * (1 - ageSeconds / HISTORY_SECONDS)).toFixed(1);
  const getLine = (field: 'rssi' | 'smoothedRssi'): string =>
    history
      .map((entry, index) => {
        const gapSeconds = (history[index - 1]?.ageSeconds ?? Infinity) - entry.ageSeconds;
        const point = `${getX(entry.ageSeconds)} ${getY(entry[field])}`;
        return gapSeconds > MAX_CONNECTED_GAP_SECONDS ? `M${point}h0.01` : `L${point}`;
      })
      .join('');

  const verticalLines = Array.from({ length: TIME_DIVISION_COUNT + 1 }, (_, index) => {
    return `M${getX((index * HISTORY_SECONDS) / TIME_DIVISION_COUNT)} 0V${height}`;
  });
  return {
    grid: [...ticks.map((dbm) => `M0 ${getY(dbm)}H${width}`), ...verticalLines].join(''),
    rawDots: history
      .map(({ ageSeconds, rssi }) => `M${getX(ageSeconds)} ${getY(rssi)}h0.01`)
      .join(''),
    rawLine: getLine('rssi'),
    smoothedLine: getLine('smoothedRssi'),
  };
}
