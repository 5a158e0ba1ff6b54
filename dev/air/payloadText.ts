import { formatPair, getBeaconKey, getUuidPrefix } from '../../src/core/beacon/identity';
import { describeError, UserError } from '../../src/core/common/errors';
import { formatDbm, formatInteger } from '../../src/core/common/text';
import { decodeAdvertisement } from '../../src/core/frames/decodeAdvertisement';
import { FORMAT_NAMES, type Frame } from '../../src/core/frames/Frame';
import { parseHexText } from '../../src/core/frames/parseHexText';

const MAX_PAYLOAD_COUNT = 2_000;
/** The size of one extended advertising packet. */
const MAX_PAYLOAD_BYTE_COUNT = 255;

export interface PastedPayload {
  readonly lineNumber: number;
  readonly data: Uint8Array;
  readonly frame: Frame;
}

export interface PayloadWarning {
  readonly title: string;
  readonly detail: string;
}

function parseLine(text: string, lineNumber: number): PastedPayload {
  try {
    const data = parseHexText(text);
    if (data.length > MAX_PAYLOAD_BYTE_COUNT) {
      throw new UserError(`A payload has at most ${MAX_PAYLOAD_BYTE_COUNT} bytes`);
    }
    return { lineNumber, data, frame: decodeAdvertisement(data) };
  } catch (cause) {
    throw new UserError(`Line ${lineNumber}. ${describeError(cause)}`, { cause });
  }
}

/** Parses one hex payload per line. A payload without a beacon is valid: scanners must explain it. */
export function parsePayloadText(text: string): PastedPayload[] {
  const payloads: PastedPayload[] = [];
  for (const [index, line] of text.split(/\r\n|[\r\n]/).entries()) {
    const payload = parseLine(line, index + 1);
    if (payload.data.length > 0) payloads.push(payload);
    if (payloads.length > MAX_PAYLOAD_COUNT) {
      throw new UserError(`Paste at most ${formatInteger(MAX_PAYLOAD_COUNT)} payloads at a time`);
    }
  }
  if (payloads.length === 0) throw new UserError('Paste at least one payload');
  return payloads;
}

/** Explains the first payload that gets no row of its own on a scanner. */
export function findPayloadWarning(payloads: readonly PastedPayload[]): PayloadWarning | undefined {
  const lineNumbersByKey = new Map<string, number>();
  for (const { lineNumber, frame } of payloads) {
    if (frame.type === 'none') {
      return { title: `Line ${lineNumber} holds no beacon`, detail: frame.reason };
    }
    if (frame.type !== 'ibeacon') continue;
    const key = getBeaconKey(frame);
    const earlierLineNumber = lineNumbersByKey.get(key);
    if (earlierLineNumber !== undefined) {
      return {
        title: `Lines ${earlierLineNumber} and ${lineNumber} are the same beacon`,
        detail: `Both have the same UUID and ${formatPair(frame)}, so a scanner lists them as one.`,
      };
    }
    lineNumbersByKey.set(key, lineNumber);
  }
  return undefined;
}

/** Returns the values of a single iBeacon, or else the count of each format. */
export function summarizePayloads(payloads: readonly PastedPayload[]): string {
  const firstFrame = payloads[0]?.frame;
  if (payloads.length === 1 && firstFrame?.type === 'ibeacon') {
    const { uuid, measuredPower } = firstFrame;
    return `${getUuidPrefix(uuid)} · ${formatPair(firstFrame)} · ${formatDbm(measuredPower)}`;
  }
  const countByFormat = new Map<string, number>();
  for (const { frame } of payloads) {
    const format = frame.type === 'none' ? 'no beacon' : FORMAT_NAMES[frame.type];
    countByFormat.set(format, (countByFormat.get(format) ?? 0) + 1);
  }
  return Array.from(countByFormat, ([format, count]) => `${formatInteger(count)} × ${format}`).join(
    ', ',
  );
}
