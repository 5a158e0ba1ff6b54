// The validation rule of each field, shared by forms, files, links, the CLI and the server.
import { z } from 'zod';

import { countCodePoints, formatSigned } from '../common/text';

export const MAX_NAME_LENGTH = 40;
export const MAX_IDENTIFIER = 65_535;
export const MIN_MEASURED_POWER = -100;
export const MAX_MEASURED_POWER = -20;
export const DEFAULT_MEASURED_POWER = -59;

export const UUID_PATTERN = /^[0-9A-F]{8}-([0-9A-F]{4}-){3}[0-9A-F]{12}$/;
const UNDASHED_UUID = /^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/;
const WRAPPED_UUID = /^[\s{"'`“”‘’]*([0-9A-F-]+)[\s}"'`“”‘’]*$/;
// Word processors and chat tools substitute these for "-", and insert zero-width characters.
const TYPOGRAPHIC_DASHES = /[\u2010-\u2014\u2212]/g;
const ZERO_WIDTH_CHARACTERS = /[\u200B-\u200F\u2060\uFEFF]/g;
// PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;
const INTEGER_TEXT = /^([+-]?\d+|0x[0-9a-f]+)$/i;

function removeTypography(text: string): string {
  return text.replace(ZERO_WIDTH_CHARACTERS, '').replace(TYPOGRAPHIC_DASHES, '-').trim();
}

function normalizeUuid(text: string): string {
  return removeTypography(text)
    .toUpperCase()
    .replace(WRAPPED_UUID, '$1')
    .replace(UNDASHED_UUID, '$1-$2-$3-$4-$5');
}

/** Accepts a UUID as people paste it. RFC version bits are not checked: factory UUIDs break them. */
export const uuidSchema = z
  .string('Enter a UUID')
  .overwrite(normalizeUuid)
  .regex(UUID_PATTERN, 'Not a valid UUID. The format is 32 hex digits, grouped 8-4-4-4-12');

/** A group name, a beacon label or a scenario name. */
export const nameSchema = z
  .string(`Enter text of 1 to ${MAX_NAME_LENGTH} characters`)
  .trim()
  .min(1, `Enter 1 to ${MAX_NAME_LENGTH} characters`)
  .refine(
    // A code point has at most two code units, so the first test refuses huge input without a scan.
    (name) => name.length <= 2 * MAX_NAME_LENGTH && countCodePoints(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters`,
  )
  .refine((name) => !UNSTORABLE_CHARACTER.test(name), 'Remove line breaks and control characters');

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${formatSigned(min)} to ${formatSigned(max)}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** A major or a minor. */
export const identifierSchema = createIntegerSchema(0, MAX_IDENTIFIER);

export const measuredPowerSchema = createIntegerSchema(MIN_MEASURED_POWER, MAX_MEASURED_POWER);

/** Parses typed decimal or "0x" hexadecimal text. Returns NaN for anything else, including "". */
export function parseIntegerText(text: string): number {
  const plainText = removeTypography(text);
  // Adding 0 turns -0 into 0.
  return INTEGER_TEXT.test(plainText) ? Number(plainText) + 0 : NaN;
}

/** Applies an integer rule to typed text, as from a form, a link or a command-line option. */
export function fromIntegerText(schema: z.ZodNumber): z.ZodType<number, string> {
  return z.string().transform(parseIntegerText).pipe(schema);
}

export const identifierTextSchema = fromIntegerText(identifierSchema);
export const measuredPowerTextSchema = fromIntegerText(measuredPowerSchema);
