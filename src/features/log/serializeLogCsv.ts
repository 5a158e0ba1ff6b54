import type { LogEvent } from '../../core/log/LogEvent';
import { formatCsv } from '../../core/recording/formatCsv';

const COLUMNS = ['time', 'type', 'uuid', 'major', 'minor', 'message'];
const BYTE_ORDER_MARK = '\uFEFF';

/** The byte-order mark makes Excel read non-Latin labels as UTF-8. */
export function serializeLogCsv(events: readonly LogEvent[]): string {
  const rows = events.map(({ at, type, uuid, major, minor, message }) => [
    new Date(at).toISOString(),
    type,
    uuid,
    major,
    minor,
    message,
  ]);
  return BYTE_ORDER_MARK + formatCsv([COLUMNS, ...rows]);
}
