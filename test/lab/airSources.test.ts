import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { findPayloadWarning, parsePayloadText, summarizePayloads } from '../../dev/air/payloadText';
import { Lab } from '../../dev/Lab';
import { systemClock } from '../../src/platform/systemClock';
import { DOOR_IBEACON } from '../support/testPlatform';
import { DOOR_PAYLOAD, getPayloadHex, recordScan } from './support';

let lab: Lab;
let packets;

beforeEach(async () => {
  vi.useFakeTimers();
  lab = new Lab(systemClock);
  ({ packets } = await recordScan(lab.addDevice('desktop', 'lab-page').radio));
});
afterEach(() => void vi.useRealTimers());

describe('pasted payloads', () => {
  it.each([
    ['blank lines', `\n${DOOR_PAYLOAD}\n  \n${DOOR_PAYLOAD}\n`],
    ['a byte-order mark and CRLF', `\uFEFF${DOOR_PAYLOAD}\r\n${DOOR_PAYLOAD}\r\n`],
    ['CR line ends', `${DOOR_PAYLOAD}\r${DOOR_PAYLOAD}`],
    ['a 0x prefix and spaces', `0x${DOOR_PAYLOAD}\n${DOOR_PAYLOAD.replace(/../g, '$& ')}`],
    ['the punctuation of a JSON array', JSON.stringify([DOOR_PAYLOAD, DOOR_PAYLOAD], null, 2)],
  ])('may have %s', (_description, text) => {
    expect(parsePayloadText(text).map(getPayloadHex)).toEqual([DOOR_PAYLOAD, DOOR_PAYLOAD]);
  });

  it.each([
    ['Paste at least one payload', ' \n'],
    ['Line 3. Not valid hex: “02010” has an odd number of digits', `${DOOR_PAYLOAD}\n\n02010`],
    ['Line 1. A payload has at most 255 bytes', '00'.repeat(256)],
    ['Paste at most 2,000 payloads at a time', `${DOOR_PAYLOAD}\n`.repeat(2_001)],
  ])('are refused with "%s"', (message, text) => {
    expect(() => lab.addFixedBeacons(text)).toThrow(message);
    expect(lab.getState().fixedBeacons).toEqual([]);
  });

  it('are summarized by format', () => {
    const payloads = parsePayloadText(`${DOOR_PAYLOAD}\n020106\n${DOOR_PAYLOAD}`);
    expect(summarizePayloads(payloads)).toBe('2 × iBeacon, 1 × no beacon');
  });

  it.each([
    ['Line 2 holds no beacon', '020106'],
    ['Lines 1 and 2 are the same beacon', DOOR_PAYLOAD.replace(/c5$/, '00')],
  ])('get the warning "%s"', (title, secondPayload) => {
    const payloads = parsePayloadText(`${DOOR_PAYLOAD}\n${secondPayload}`);
    expect(findPayloadWarning(payloads)).toMatchObject({ title });
  });

  it('get no warning if their minors differ', () => {
    const tillPayload = DOOR_PAYLOAD.replace(/07c5$/, '08c5');
    expect(findPayloadWarning(parsePayloadText(`${DOOR_PAYLOAD}\n${tillPayload}`))).toBeUndefined();
  });

  it('reach a scanner unchanged', () => {
    lab.addFixedBeacons(`${DOOR_PAYLOAD}0000\n020106`);
    vi.advanceTimersByTime(1);
    expect(packets.map(getPayloadHex)).toEqual([`${DOOR_PAYLOAD}0000`, '020106']);
  });
});

describe('a recording', () => {
  const HEADER = 'time,uuid,major,minor,measured_power,rssi';
  const RECORDING = [
    HEADER,
    `2026-03-01T10:00:00.000Z,${DOOR_IBEACON.uuid},1,7,-59,-71`,
    `2026-03-01T10:00:03.000Z,${DOOR_IBEACON.uuid},1,7,-59,-48`,
  ].join('\n');

  it('plays each packet with its recorded RSSI', () => {
    lab.recordingPlayer.play('walk.csv', RECORDING);
    vi.advanceTimersByTime(3_000);
    expect(packets.map((packet) => [getPayloadHex(packet), packet.rssi])).toEqual([
      [DOOR_PAYLOAD, -71],
      [DOOR_PAYLOAD, -48],
    ]);
  });

  it('keeps its original pace', () => {
    lab.recordingPlayer.play('walk.csv', RECORDING);
    vi.advanceTimersByTime(2_900);
    expect(packets).toHaveLength(1);
    expect(lab.getState().playback).toMatchObject({ elapsedSeconds: 2, durationSeconds: 3 });
  });

  it('ends after its last packet', () => {
    lab.recordingPlayer.play('walk.csv', RECORDING);
    vi.advanceTimersByTime(3_000);
    expect(lab.getState().playback).toBeNull();
  });

  it('keeps playing when another file is refused', () => {
    lab.recordingPlayer.play('walk.csv', RECORDING);
    expect(() => lab.recordingPlayer.play('empty.csv', HEADER)).toThrow('has no packets');
    vi.advanceTimersByTime(3_000);
    expect(packets).toHaveLength(2);
  });
});
