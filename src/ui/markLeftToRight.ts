const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** Text without a match is a name on its own, which keeps its direction. */
const LATIN_LETTER_OR_PAIR = /[a-z]|\d\/\d/i;
const SPACE_BEFORE_PAIR = / (?=\d+\/\d)/g;

/**
 * Keeps a sentence in order around a name in a right-to-left script. Without the marks, a leading
 * name sets the direction of the whole line, and the major/minor after a name moves in front of it.
 */
export function markLeftToRight(text: string): string {
  if (!RIGHT_TO_LEFT_CHARACTER.test(text) || !LATIN_LETTER_OR_PAIR.test(text)) return text;
  return LEFT_TO_RIGHT_MARK + text.replace(SPACE_BEFORE_PAIR, `${LEFT_TO_RIGHT_MARK} `);
}
