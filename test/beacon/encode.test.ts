import { hex } from '@scure/base';
import { expect, it } from 'vitest';

import { encodeAdvertisement } from '../../src/core/beacon/encode';
import { LOBBY_UUID } from '../support/testPlatform';

it.each([
  { major: 1, minor: 7, measuredPower: -59, expectedSuffix: '00010007c5' },
  { major: 53_784, minor: 11_284, measuredPower: -50, expectedSuffix: 'd2182c14ce' },
])('encodes $major/$minor at $measuredPower dBm', ({ expectedSuffix, ...fields }) => {
  expect(hex.encode(encodeAdvertisement({ uuid: LOBBY_UUID, ...fields }))).toBe(
    `0201061aff4c000215e2c56db5dffb48d2b060d0f5a71096e0${expectedSuffix}`,
  );
});
