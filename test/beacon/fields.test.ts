import { describe, expect, it } from 'vitest';

import {
  identifierTextSchema,
  measuredPowerTextSchema,
  nameSchema,
  uuidSchema,
} from '../../src/core/beacon/fields';
import { LOBBY_UUID } from '../support/testPlatform';

describe('uuidSchema', () => {
  it.each([
    ['lowercase', LOBBY_UUID.toLowerCase()],
    ['surrounding whitespace', ` \t${LOBBY_UUID}\r\n`],
    ['braces', `{${LOBBY_UUID}}`],
    ['straight quotes', `"${LOBBY_UUID}"`],
    ['curly quotes', `“${LOBBY_UUID}”`],
    ['no dashes', 'e2c56db5dffb48d2b060d0f5a71096e0'],
    ['en dashes', LOBBY_UUID.replaceAll('-', '–')],
    ['a zero-width space', `${LOBBY_UUID}\u200B`],
  ])('normalizes %s', (_, text) => {
    expect(uuidSchema.parse(text)).toBe(LOBBY_UUID);
  });

  it('accepts a UUID with invalid RFC version bits', () => {
    const uuid = '11111111-1111-1111-1111-111111111111';
    expect(uuidSchema.parse(uuid)).toBe(uuid);
  });

  it.each(['', '1234', `${LOBBY_UUID}0`, LOBBY_UUID.replace('E', 'G')])('rejects "%s"', (text) => {
    expect(() => uuidSchema.parse(text)).toThrow('Not a valid UUID');
  });
});

describe('nameSchema', () => {
  it('counts code points, not code units', () => {
    expect(nameSchema.safeParse('🚪'.repeat(40)).success).toBe(true);
  });

  it.each([
    ['41 code points', '🚪'.repeat(41)],
    ['only whitespace', '  '],
    ['a NUL', 'a\0b'],
    ['a line break', 'a\nb'],
    ['a lone surrogate', 'a\uD83D'],
  ])('rejects %s', (_, name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  });
});

describe('fromIntegerText', () => {
  it.each([
    ['0', 0],
    [' 65535 ', 65_535],
    ['007', 7],
    ['0x1F', 31],
  ])('reads the identifier "%s"', (text, expectedValue) => {
    expect(identifierTextSchema.parse(text)).toBe(expectedValue);
  });

  it.each(['', '65536', '-1', '1.5', '1e3', '1,000'])('rejects the identifier "%s"', (text) => {
    expect(() => identifierTextSchema.parse(text)).toThrow('from 0 to 65535');
  });

  it('reads a typographic minus sign', () => {
    expect(measuredPowerTextSchema.parse('−59')).toBe(-59);
  });
});
