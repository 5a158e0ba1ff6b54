// The envelope that export files and scenario files share: JSON with `format` and `version`.
import { z } from 'zod';

import { describeError, UserError } from '../common/errors';
import { truncateText } from '../common/text';

export const MAX_DOCUMENT_BYTE_COUNT = 25_000_000;
const MAX_QUOTED_VALUE_LENGTH = 48;

export interface DocumentFormat {
  /** The value of the `format` key. */
  readonly name: string;
  readonly version: number;
  /** The first line of every rejection. */
  readonly rejectionMessage: string;
}

const FORMAT_HINTS = new Map<unknown, string>([
  ['beacon-groups', 'It is a beacon export: import it under Groups.'],
  ['beacon-scenario', 'It is a scenario: import it under Scenarios.'],
]);

const envelopeSchema = z.looseObject({});

/** Callers validate the items one by one, so that a file with many errors is refused at the first. */
export const listSchema = z.custom<unknown[]>(Array.isArray, 'It must be a list, in [ ]');

export function createRejection(format: DocumentFormat, detail: string): UserError {
  return new UserError(format.rejectionMessage, { detail });
}

function describeSyntaxError(text: string, syntaxError: unknown): string {
  if (text === '') return 'The text is empty.';
  if (text.includes('\0')) return 'The file is not UTF-8 text. Save it again as UTF-8.';
  if (text.startsWith('{\\rtf')) return 'The file is rich text. Save it again as plain text.';
  if (text.startsWith('```')) return 'The text is inside a code block. Remove the ``` lines.';
  if (/^[ \t]*\/[/*]/m.test(text)) return 'The text is not JSON: remove its comments.';
  if (/[{,:]\s*[“”„]|[“”]\s*[:,}]/.test(text)) {
    return 'The text has curly quotes (“ ”). Replace them with straight quotes (").';
  }
  if (text.startsWith('{') && !text.endsWith('}')) {
    return 'The text is not JSON: it does not end with “}”, so it may have been cut short.';
  }
  if (/,\s*[}\]]/.test(text)) return 'The text is not JSON: it has a comma before “}” or “]”.';
  return `The text is not JSON. ${describeError(syntaxError).replace(/\s+/g, ' ')}`;
}

/** Mail and chat tools indent with no-break spaces. Those inside string literals are content. */
function replaceNoBreakSpaces(text: string): string {
  if (!text.includes('\u00A0')) return text;
  let isInsideString = false;
  return text.replace(/\\.|["\u00A0]/g, (token) => {
    if (token === '"') isInsideString = !isInsideString;
    return token === '\u00A0' && !isInsideString ? ' ' : token;
  });
}

/** Parses the JSON text of a document without checking its content. */
export function parseJson(format: DocumentFormat, rawText: string): unknown {
  if (rawText.length > MAX_DOCUMENT_BYTE_COUNT) {
    throw createRejection(format, `It is larger than ${MAX_DOCUMENT_BYTE_COUNT / 1e6} MB.`);
  }
  // trim() also removes a byte-order mark.
  const text = rawText.trim();
  try {
    return JSON.parse(replaceNoBreakSpaces(text));
  } catch (error) {
    throw createRejection(format, describeSyntaxError(text, error));
  }
}

/** Parses a document and checks its `format` and `version`. */
export function parseDocument(format: DocumentFormat, text: string): Record<string, unknown> {
  const document = envelopeSchema.safeParse(parseJson(format, text)).data;
  if (document?.format !== format.name) {
    const detail = `Its format is ${describeValue(document?.format)}, and must be "${format.name}".`;
    const hint = FORMAT_HINTS.get(document?.format);
    throw createRejection(format, hint ? `${detail} ${hint}` : detail);
  }
  if (typeof document.version === 'number' && document.version > format.version) {
    throw createRejection(format, `It has a newer version (${document.version}). Update the app.`);
  }
  if (document.version !== format.version) {
    const actualVersion = describeValue(document.version);
    throw createRejection(
      format,
      `Its version is ${actualVersion}, and must be ${format.version}.`,
    );
  }
  // A decoder substitutes U+FFFD for bytes of another encoding, which would corrupt names silently.
  if (text.includes('\uFFFD')) {
    throw createRejection(format, 'Some characters are not UTF-8. Save the file again as UTF-8.');
  }
  return document;
}

/** Validates one object of a document. A rejection names `location` and the field. */
export function parseSection<Section>(
  format: DocumentFormat,
  schema: z.ZodType<Section>,
  value: unknown,
  location: string,
): Section {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues as [z.core.$ZodIssue];
  const subject = issue.path.length > 0 ? `${location}, ${issue.path.join('.')}` : location;
  const isNotAnObject = issue.code === 'invalid_type' && issue.expected === 'object';
  const remedy = isNotAnObject ? 'It must be an object, in { }' : issue.message;
  throw createRejection(format, `${subject} is ${describeValue(issue.input)}. ${remedy}.`);
}

export function serializeDocument(format: DocumentFormat, content: object): string {
  const json = JSON.stringify(
    { format: format.name, version: format.version, ...content },
    null,
    2,
  );
  // Escaped, so that `parseDocument` can tell a name that contains U+FFFD from a decoding error.
  return `${json.replaceAll('\uFFFD', '\\ufffd')}\n`;
}

export function describeValue(value: unknown): string {
  if (value === undefined) return 'missing';
  if (Array.isArray(value)) return 'a list';
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  const excerpt = truncateText(value, MAX_QUOTED_VALUE_LENGTH);
  return JSON.stringify(excerpt === value ? value : `${excerpt}…`);
}
