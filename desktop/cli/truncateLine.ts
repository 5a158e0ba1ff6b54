import type { OutputStream } from './CliContext';

const DEFAULT_COLUMN_COUNT = 80;

/** Cuts `line` to the width of `terminal`, because a line that wraps cannot be redrawn. */
export function truncateLine(line: string, terminal: OutputStream): string {
  return line.slice(0, (terminal.columns || DEFAULT_COLUMN_COUNT) - 1);
}
