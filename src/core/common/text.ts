import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Created on first use and kept: under Hermes, each formatter is a costly native object. */
let integerFormat: Intl.NumberFormat | undefined;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to at most `maxCodePoints`, at a grapheme boundary. */
export function truncateText(text: string, maxCodePoints: number): string {
  let result = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCodePoints(result + grapheme) > maxCodePoints) break;
    result += grapheme;
  }
  return result;
}

/** Quotes at most `maxCodePoints` of the user's text, for an error message. */
export function quoteText(text: string, maxCodePoints = 48): string {
  return `“${truncateText(text, maxCodePoints)}”`;
}

/** Orders by UTF-16 code unit, which gives the same order on every device and in every locale. */
export function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function formatInteger(value: number): string {
  integerFormat ??= new Intl.NumberFormat('en-US');
  return integerFormat.format(value);
}

/** Formats a count with a regular noun: "1 beacon", "2,000 beacons". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats a number with a typographic minus sign, which screen readers speak as "minus". */
export function formatSigned(value: number): string {
  return String(value).replace('-', '−');
}

export function formatDbm(value: number): string {
  return `${formatSigned(value)} dBm`;
}
