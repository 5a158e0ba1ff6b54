import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { redirectSystemPath } from '../../src/app/+native-intent';
import { UserError } from '../../src/core/common/errors';
import { createBeaconLink, formatLink, parseLink } from '../../src/core/links/automationLink';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';

const OTHER_UUID = 'F7826DA6-4FA2-4E98-8024-BC5B71E0893E';
const START_URL = `blebeacon://broadcast/start?uuid=${LOBBY_UUID}`;

test('a beacon link holds all that another device needs', () => {
  expect(formatLink(createBeaconLink(LOBBY_GROUP, DOOR_BEACON))).toBe(
    `${START_URL}&major=1&minor=7&power=-59&label=Door`,
  );
});

test('case, extra slashes and a fragment make no difference', () => {
  const url = `BleBeacon:///Broadcast/Start/?UUID=${LOBBY_UUID.toLowerCase()}&major=0&minor=0x10#top`;
  expect(parseLink(url)).toEqual({
    action: 'broadcast/start',
    uuid: LOBBY_UUID,
    major: 0,
    minor: 16,
  });
});

test.each([',', '&uuid='])('a scan link takes UUIDs separated by "%s"', (separator) => {
  const link = parseLink(`blebeacon://scan/start?uuid=${LOBBY_UUID}${separator}${OTHER_UUID}`);
  expect(link).toEqual({ action: 'scan/start', uuid: [LOBBY_UUID, OTHER_UUID] });
});

test.each([
  [START_URL, 'Its major is missing. In a shell, put the link in quotes'],
  [`${START_URL}&major=1&minor=65536`, 'Its minor is “65536”.'],
  [`${START_URL}&major=&minor=7`, 'Its major is “”.'],
  [`${START_URL}&major=1&minor=7&power=59`, 'Its power is “59”.'],
  [`${START_URL}&major=1&minor=7&pwer=-70`, '“pwer” is not a parameter'],
  [`${START_URL}&major=1&major=2&minor=7`, 'It has major more than once.'],
  ['blebeacon://scan/start?uuid=1234', 'Its uuid is “1234”.'],
  ['blebeacon://scenario/start?name=100%', 'broken % escape'],
  ['blebeacon://constructor', '“constructor” is not an action.'],
  [`blebeacon://scan/stop?${'&'.repeat(2000)}`, 'longer than 2,000 characters'],
])('bad link %# is refused with its cause', (url, expectedDetail) => {
  expect(() => parseLink(url)).toThrow(
    expect.objectContaining({ detail: expect.stringContaining(expectedDetail) }),
  );
});

test('any scenario name survives a link that a shell leaves intact', () => {
  const text = fc.oneof(
    fc.string({ maxLength: 30 }),
    fc.string({ unit: 'grapheme-composite', maxLength: 30 }),
  );
  fc.assert(
    fc.property(text, (name) => {
      const link = { action: 'scenario/start', name: `<${name}>` };
      expect(formatLink(link)).toMatch(/name=[\w%~-]+$/);
      expect(parseLink(formatLink(link))).toEqual(link);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('any link is parsed or refused with a UserError', () => {
  const action = fc.constantFrom(
    'broadcast/start',
    'scan/start',
    'scenario/start',
    'scan/stop',
    '',
  );
  const token = fc.oneof(
    fc.constantFrom('&uuid=', '&major=', '&minor=', '&name=', '&__proto__=', '%', '1', LOBBY_UUID),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(action, fc.array(token), (path, tokens) => {
      try {
        return parseLink(`blebeacon://${path}?${tokens.join('')}`).action === path;
      } catch (error) {
        return error instanceof UserError;
      }
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('every link in the manual is valid', () => {
  const urls = readFileSync('docs/automation.md', 'utf8').match(/blebeacon:\/\/[^\s'"`]+/g);
  for (const url of urls) expect(() => parseLink(url.replace('$UUID', LOBBY_UUID))).not.toThrow();
});

test.each([
  ['blebeacon://scan/stop', false, null],
  ['blebeacon://misspelled', false, null],
  ['blebeacon://scan/stop', true, '/'],
  ['blebeacon:///', true, 'blebeacon:///'],
  [
    'blebeacon://expo-development-client/?url=x',
    true,
    'blebeacon://expo-development-client/?url=x',
  ],
])('the router receives %s (initial: %s) as %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
