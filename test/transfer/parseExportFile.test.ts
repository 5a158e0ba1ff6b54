import { describe, expect, it } from 'vitest';

import { parseExportFile } from '../../src/core/transfer/exportFile';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';

const GROUP = { ...LOBBY_GROUP, name: 'Café “Süd”', beacons: [DOOR_BEACON] };
const DOCUMENT = { format: 'beacon-groups', version: 1, groups: [GROUP] };
const CLEAN_TEXT = JSON.stringify(DOCUMENT, null, 2);

const serializeWith = (change) => JSON.stringify({ ...DOCUMENT, ...change });
const serializeWithGroup = (change) => serializeWith({ groups: [{ ...GROUP, ...change }] });
const serializeWithBeacon = (change) =>
  serializeWithGroup({ beacons: [{ ...DOOR_BEACON, ...change }] });
const decodeAsUtf8 = (text, encoding) => new TextDecoder().decode(Buffer.from(text, encoding));

describe('an export as people save or paste it', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['surrounding blank lines', `\n\n ${CLEAN_TEXT}\n\n`],
    ['no-break spaces as indentation', CLEAN_TEXT.replaceAll('  ', '\u00A0\u00A0')],
    ['another key order', JSON.stringify({ groups: [GROUP], version: 1, format: 'beacon-groups' })],
    ['unknown keys', serializeWithBeacon({ id: 'a', note: { floor: 2 } })],
    ['a lowercase UUID', serializeWithGroup({ proximityUuid: LOBBY_UUID.toLowerCase() })],
  ])('gives the clean result with %s', (_, text) => {
    expect(parseExportFile(text)).toEqual([GROUP]);
  });

  it('keeps a no-break space inside a name', () => {
    const name = 'Floor\u00A0"2"';
    expect(parseExportFile(serializeWithGroup({ name }))[0].name).toBe(name);
  });
});

describe('a rejection', () => {
  it.each([
    ['empty text', ' ', 'The text is empty.'],
    ['prose', 'see attached', 'The text is not JSON.'],
    ['curly quotes', CLEAN_TEXT.replace(/"(.*?)"/g, '“$1”'), 'curly quotes'],
    ['a Markdown fence', `\`\`\`json\n${CLEAN_TEXT}\n\`\`\``, 'code block'],
    ['a comment', `// Lobby\n${CLEAN_TEXT}`, 'comments'],
    ['truncated text', CLEAN_TEXT.slice(0, 60), 'cut short'],
    ['a trailing comma', CLEAN_TEXT.replace('-59', '-59,'), 'a comma before'],
    ['UTF-16', decodeAsUtf8(`\uFEFF${CLEAN_TEXT}`, 'utf16le'), 'UTF-8'],
    ['Latin-1', decodeAsUtf8(serializeWithGroup({ name: 'Café' }), 'latin1'), 'UTF-8'],
    ['a JSON array', '[]', 'Its format is missing'],
    ['a scenario', serializeWith({ format: 'beacon-scenario' }), 'Its format is "beacon-scenario"'],
    ['a newer version', serializeWith({ version: 2 }), 'newer version (2)'],
    ['no groups key', serializeWith({ groups: undefined }), 'groups is missing'],
    ['a null group', serializeWith({ groups: [null] }), 'Group 1 is null'],
    [
      'a bad UUID',
      serializeWithGroup({ proximityUuid: '1234' }),
      'Group 1, proximityUuid is "1234"',
    ],
    ['a long name', serializeWithGroup({ name: `A${'🚪'.repeat(60)}` }), '🚪…". Use at most 40'],
    ['a major out of range', serializeWithBeacon({ major: 70_000 }), 'beacon 1, major is 70000'],
    ['a missing minor', serializeWithBeacon({ minor: undefined }), 'beacon 1, minor is missing'],
    [
      'a repeated pair',
      serializeWithGroup({ beacons: [DOOR_BEACON, DOOR_BEACON] }),
      'beacon 2 repeats the major/minor pair 1/7 of beacon 1',
    ],
    ['too many rows', serializeWithGroup({ beacons: Array(50_000).fill(0) }), 'more than 50,000'],
    ['too much text', CLEAN_TEXT.padEnd(25_000_001), 'larger than 25 MB'],
  ])('names the cause for %s', (_, text, expectedDetail) => {
    expect(() => parseExportFile(text)).toThrow(
      expect.objectContaining({
        message: 'Not a valid beacon export',
        detail: expect.stringContaining(expectedDetail),
      }),
    );
  });
});
