// Return parameters: Bluetooth Core Specification, volume 4, part E, sections 7.3, 7.4 and 7.8.
const OPCODES = {
  readLocalName: 0x0c14,
  readDeviceClass: 0x0c23,
  readVoiceSetting: 0x0c25,
  readAccessCodeCapacity: 0x0c38,
  readAccessCodes: 0x0c39,
  readLocalVersion: 0x1001,
  readSupportedCommands: 0x1002,
  readSupportedFeatures: 0x1003,
  readBufferSize: 0x1005,
  readLeBufferSize: 0x2002,
  readLeFeatures: 0x2003,
  readAdvertisingTxPower: 0x2007,
  readLeStates: 0x201c,
};

const BLUETOOTH_4_0 = 6;
const TEST_MANUFACTURER_ID = 0xffff;
const LE_SUPPORTED_FEATURE_BIT = 38n;
const LE_STATE_COUNT = 42n;
const MIN_DATA_PACKET_LENGTH = 27;

/** Each field is a little-endian unsigned integer. */
function encodeFields(fields: Record<string, [value: number | bigint, byteCount: number]>) {
  return Object.values(fields).flatMap(([value, length]) =>
    Array.from({ length }, (_, index) => Number((BigInt(value) >> BigInt(8 * index)) & 0xffn)),
  );
}

/** Describes a dual-mode Bluetooth 4.0 controller without optional commands or features. */
export const CAPABILITIES_BY_OPCODE = {
  [OPCODES.readLocalName]: encodeFields({ name: [0, 248] }),
  [OPCODES.readDeviceClass]: encodeFields({ deviceClass: [0, 3] }),
  [OPCODES.readVoiceSetting]: encodeFields({ voiceSetting: [0, 2] }),
  [OPCODES.readAccessCodeCapacity]: encodeFields({ capacity: [1, 1] }),
  [OPCODES.readAccessCodes]: encodeFields({ accessCodeCount: [0, 1] }),
  [OPCODES.readLocalVersion]: encodeFields({
    hciVersion: [BLUETOOTH_4_0, 1],
    hciSubversion: [0, 2],
    lmpVersion: [BLUETOOTH_4_0, 1],
    manufacturerId: [TEST_MANUFACTURER_ID, 2],
    lmpSubversion: [0, 2],
  }),
  [OPCODES.readSupportedCommands]: encodeFields({ commandMask: [0, 64] }),
  [OPCODES.readSupportedFeatures]: encodeFields({
    featureMask: [1n << LE_SUPPORTED_FEATURE_BIT, 8],
  }),
  [OPCODES.readBufferSize]: encodeFields({
    dataPacketLength: [MIN_DATA_PACKET_LENGTH, 2],
    audioPacketLength: [0, 1],
    dataPacketCount: [1, 2],
    audioPacketCount: [0, 2],
  }),
  // Zeros mean that Low Energy shares the buffers above.
  [OPCODES.readLeBufferSize]: encodeFields({ packetLength: [0, 2], packetCount: [0, 1] }),
  [OPCODES.readLeFeatures]: encodeFields({ featureMask: [0, 8] }),
  [OPCODES.readAdvertisingTxPower]: encodeFields({ powerDbm: [0, 1] }),
  [OPCODES.readLeStates]: encodeFields({ stateMask: [(1n << LE_STATE_COUNT) - 1n, 8] }),
};
