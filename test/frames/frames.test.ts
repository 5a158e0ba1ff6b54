import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { encodeAdvertisement } from '../../src/core/beacon/encode';
import { annotateAdvertisement } from '../../src/core/frames/annotateAdvertisement';
import { decodeAdvertisement } from '../../src/core/frames/decodeAdvertisement';
import { parseHexText } from '../../src/core/frames/parseHexText';
import { SightingDecoder } from '../../src/core/scan/SightingDecoder';
import { LOBBY_UUID } from '../support/testPlatform';
import { PAYLOADS, UUID_HEX } from './payloads';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 1_000 };

const beaconArbitrary = fc.record({
  uuid: fc.uuid().map((uuid) => uuid.toUpperCase()),
  major: fc.nat(65_535),
  minor: fc.nat(65_535),
  measuredPower: fc.integer({ min: -128, max: 127 }),
});

const corruptedPayloadArbitrary = fc
  .tuple(fc.constantFrom(...Object.values(PAYLOADS)), fc.nat(30), fc.nat(255), fc.nat(40))
  .map(([payload, index, byte, length]) => {
    const data = hex.decode(payload).slice(0, length);
    data[index] = byte;
    return data;
  });

function decodeHex(text: string) {
  return decodeAdvertisement(hex.decode(text));
}

describe('iBeacon', () => {
  test.each([
    ['no flags and a high major', `1aff4c000215${UUID_HEX}d2182c14ce`, 53_784, 11_284, -50],
    ['a trailing battery byte', PAYLOADS.withBatteryByte, 1, 1, -69],
    ['a second manufacturer element after it', `${PAYLOADS.door}05ff59000102`, 1, 7, -59],
    ['another Apple element before it', `05ff4c001000${PAYLOADS.door}`, 1, 7, -59],
    ['an Eddystone element before it', PAYLOADS.eddystoneEid + PAYLOADS.door, 1, 7, -59],
    ['zero padding', PAYLOADS.door.padEnd(124, '0'), 1, 7, -59],
    ['major 0', `1aff4c000215${UUID_HEX}00000001c5`, 0, 1, -59],
  ])('decodes a frame with %s', (_name, payload, major, minor, measuredPower) => {
    const expected = { type: 'ibeacon', uuid: LOBBY_UUID, major, minor, measuredPower };
    expect(decodeHex(payload)).toEqual(expected);
  });

  test('keeps the leading zeros and the order of UUID bytes', () => {
    const frame = decodeHex('1aff4c000215000102030405060708090a0b0c0d0e0f00010007c5');
    expect(frame).toMatchObject({ uuid: '00010203-0405-0607-0809-0A0B0C0D0E0F' });
  });

  test('decodes whatever the encoder writes', () => {
    const property = fc.property(beaconArbitrary, (beacon) => {
      expect(decodeAdvertisement(encodeAdvertisement(beacon))).toEqual({
        type: 'ibeacon',
        ...beacon,
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('finds no beacon in any truncated frame', () => {
    const property = fc.property(beaconArbitrary, fc.nat(29), (beacon, length) => {
      expect(decodeAdvertisement(encodeAdvertisement(beacon).slice(0, length)).type).toBe('none');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the caching decoder of the scanner agrees with the plain one', () => {
    const decoder = new SightingDecoder();
    const payloads = fc.oneof(beaconArbitrary.map(encodeAdvertisement), corruptedPayloadArbitrary);
    const property = fc.property(payloads, (data) => {
      const { type, ...fields } = decodeAdvertisement(data);
      const sighting = decoder.decodePacket({ data, rssi: -60, address: null });
      expect(sighting).toEqual(type === 'ibeacon' ? expect.objectContaining(fields) : null);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('other formats', () => {
  test.each([
    [
      {
        type: 'altbeacon',
        uuid: LOBBY_UUID,
        major: 5,
        minor: 6,
        measuredPower: -65,
        companyId: 0x0118,
        reserved: 7,
      },
      PAYLOADS.altBeacon,
    ],
    [
      {
        type: 'eddystone-uid',
        namespace: '0102030405060708090a',
        instance: '0b0c0d0e0f10',
        txPowerAt0m: -18,
      },
      PAYLOADS.eddystoneUid,
    ],
    [
      { type: 'eddystone-url', url: 'https://example.org/a', txPowerAt0m: -18 },
      PAYLOADS.eddystoneUrl,
    ],
    [
      {
        type: 'eddystone-tlm',
        batteryMv: 2900,
        temperatureC: -1.5,
        advCount: 100,
        uptimeDeciseconds: 0xf0000000,
      },
      PAYLOADS.eddystoneTlm,
    ],
    [{ type: 'eddystone-eid', eid: '0123456789abcdef', txPowerAt0m: -18 }, PAYLOADS.eddystoneEid],
  ])('decodes $type', (expected, payload) => {
    expect(decodeHex(payload)).toEqual(expected);
  });

  test('reports absent telemetry sensors as null', () => {
    const frame = decodeHex('1116aafe2000000080000000000100000001');
    expect(frame).toMatchObject({ batteryMv: null, temperatureC: null });
  });
});

test.each([
  ['iBeacon frame is cut short', `02010615ff4c000215${UUID_HEX}`],
  ['company id is 0x0059', PAYLOADS.wrongCompanyId],
  ['does not start with an element’s length byte', `4c000215${UUID_HEX}00010007c5`],
  ['Eddystone frame is cut short', '0616aafe00ee01'],
  ['bytes that a URL cannot hold', '0816aafe10ee03611b'],
  ['encrypted', `1516aafe2001${'ab'.repeat(16)}`],
  ['no iBeacon, AltBeacon or Eddystone element', '020106'],
])('gives the reason "%s"', (reason, payload) => {
  expect(decodeHex(payload)).toMatchObject({
    type: 'none',
    reason: expect.stringContaining(reason),
  });
});

describe('annotateAdvertisement', () => {
  test('names each field of an iBeacon', () => {
    const fields = annotateAdvertisement(hex.decode(PAYLOADS.withBatteryByte));
    expect(fields.map(({ name, bytes }) => `${name} ${hex.encode(bytes)}`)).toEqual([
      'Flags 020106',
      'Length 1b',
      'Type ff',
      'Company id 4c00',
      'Beacon type 0215',
      `UUID ${UUID_HEX}`,
      'Major 0001',
      'Minor 0001',
      'Measured power bb',
      'Vendor data 4e',
    ]);
  });

  test('covers each byte of any payload once', () => {
    const property = fc.property(fc.oneof(fc.uint8Array(), corruptedPayloadArbitrary), (data) => {
      expect(annotateAdvertisement(data).flatMap(({ bytes }) => [...bytes])).toEqual([...data]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseHexText', () => {
  test.each([
    '02011a',
    '0x02011A',
    '\uFEFF 02 01\u00A01a\r',
    '02:01:1A',
    '02-01-1A',
    '{0x2, 0x01, 0x1a}',
    '<0201 1a>',
    '“02011a”',
    '\\x02\\x01\\x1a',
  ])('reads %j', (text) => {
    expect([...parseHexText(text)]).toEqual([0x02, 0x01, 0x1a]);
  });

  test.each(['02011', '02 1 1a 5', '02011g', '0x'])('refuses %j', (text) => {
    expect(() => parseHexText(text)).toThrow('Not valid hex');
  });

  test('splits no character when it quotes long text', () => {
    expect(() => parseHexText(`a${'🚪'.repeat(80)}`)).toThrow(
      expect.objectContaining({ detail: expect.stringContaining('🚪” has a character') }),
    );
  });
});
