import Papa from 'papaparse';

/** Pass a number as a number: the string "-59" is text, and is escaped. Null is an empty cell. */
export type CsvCell = string | number | boolean | null;

export const CSV_MIME_TYPE = 'text/csv';

/** Text that a spreadsheet would evaluate ("=A1") or convert to a number or date ("007", "1/7"). */
const NON_TEXT_IN_SPREADSHEET = /^(\s*[=+\-@]|[\t\r]|\d+([.,/:-]\d+){0,2}(e[+-]?\d+|%)?$)/i;

/** Formats rows as CSV lines, each with its line end. An apostrophe keeps text from being converted. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse([...rows], { newline: '\n', escapeFormulae: NON_TEXT_IN_SPREADSHEET })}\n`;
}
