import { hex } from '@scure/base';

import { UserError } from '../common/errors';
import { quoteText } from '../common/text';

// The punctuation of hex dumps, array literals and Foundation's "<0201 061a>" descriptions.
const SEPARATORS = /[\s\u200B-\u200F\u2060,;:\-\u2010-\u2014"'`“”‘’<>()[\]{}]+|(?=\\x)/;
const HEX_GROUP = /^(0x|\\x)?([0-9a-f]+)$/i;
const MAX_QUOTED_LENGTH = 70;

function getGroupDigits(group: string): string {
  const [, prefix, digits] = HEX_GROUP.exec(group) ?? [];
  if (prefix && digits?.length === 1) return `0${digits}`;
  if (digits && digits.length % 2 === 0) return digits;
  const problem = digits ? 'has an odd number of digits' : 'has a character other than 0–9 and A–F';
  throw new UserError('Not valid hex', {
    detail: `${quoteText(group, MAX_QUOTED_LENGTH)} ${problem}`,
  });
}

/** Parses bytes as people paste them: "0201", "02 01", "02:01" or "{0x02, 0x1}". Throws a `UserError`. */
export function parseHexText(text: string): Uint8Array {
  return hex.decode(text.split(SEPARATORS).filter(Boolean).map(getGroupDigits).join(''));
}
