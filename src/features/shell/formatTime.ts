function padNumber(value: number, digitCount = 2): string {
  return `${value}`.padStart(digitCount, '0');
}

/** Local time as "14:03:07". */
export function formatTimeOfDay(epochMs: number): string {
  const date = new Date(epochMs);
  return [date.getHours(), date.getMinutes(), date.getSeconds()]
    .map((value) => padNumber(value))
    .join(':');
}

/** Local time as "14:03:07.251". */
export function formatEventTime(epochMs: number): string {
  return `${formatTimeOfDay(epochMs)}.${padNumber(new Date(epochMs).getMilliseconds(), 3)}`;
}

/** The local date as "2026-03-09". */
export function formatDate(epochMs: number): string {
  const date = new Date(epochMs);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Local time as "2026-03-09 14:03:07". */
export function formatDateTime(epochMs: number): string {
  return `${formatDate(epochMs)} ${formatTimeOfDay(epochMs)}`;
}
