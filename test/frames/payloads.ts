export const UUID_HEX = 'e2c56db5dffb48d2b060d0f5a71096e0';

export const PAYLOADS = {
  door: `0201061aff4c000215${UUID_HEX}00010007c5`,
  withBatteryByte: `0201061bff4c000215${UUID_HEX}00010001bb4e`,
  wrongCompanyId: `0201041aff59000215${UUID_HEX}01020304c3`,
  altBeacon: `1bff1801beac${UUID_HEX}00050006bf07`,
  eddystoneUid: '0303aafe1716aafe00ee0102030405060708090a0b0c0d0e0f100000',
  /** https://example.org/a */
  eddystoneUrl: '0303aafe0f16aafe10ee036578616d706c650161',
  eddystoneTlm: '1116aafe20000b54fe8000000064f0000000',
  eddystoneEid: '0d16aafe30ee0123456789abcdef',
};
