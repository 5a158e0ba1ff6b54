// Runs under both vitest and jest.
import { hex } from '@scure/base';

import { encodeAdvertisement } from '../../src/core/beacon/encode';
import type { RadioCapabilities } from '../../src/core/radio/Radio';
import { createScanServices } from '../../src/core/scan/createScanServices';
import type { Sighting } from '../../src/core/scan/Sighting';
import { FakeRadio } from '../support/FakeRadio';
import { LOBBY_UUID } from '../support/testPlatform';
import { createLobbyServices } from '../support/testServices';

export const OTHER_UUID = '11111111-1111-1111-1111-111111111111';

/** Door 1/7 at 2.00 m. */
export const DOOR_SIGHTING = {
  uuid: LOBBY_UUID,
  major: 1,
  minor: 7,
  measuredPower: -59,
  rssi: -65,
  address: null,
  data: null,
  systemEstimate: null,
} satisfies Sighting;

/** Delivers a packet like `DOOR_SIGHTING`, if the radio is scanning. */
export function deliverBeacon(radio: FakeRadio, overrides: Partial<Sighting> = {}) {
  const { rssi, address, ...beacon } = { ...DOOR_SIGHTING, ...overrides };
  radio.scanListener?.onPacket({ data: encodeAdvertisement(beacon), rssi, address });
}

export function deliverPayload(radio: FakeRadio, payload: string, address: string | null = null) {
  radio.scanListener?.onPacket({ data: hex.decode(payload), rssi: -70, address });
}

export async function createScanFixture(capabilities?: Partial<RadioCapabilities>) {
  const core = await createLobbyServices({ radio: new FakeRadio(capabilities) });
  const getEventTypes = () => core.log.events.map(({ type }) => type);
  return { ...core, ...createScanServices(core), getEventTypes };
}

export async function createRunningScan(
  uuids?: string[],
  capabilities?: Partial<RadioCapabilities>,
) {
  const fixture = await createScanFixture(capabilities);
  await fixture.scanner.startScan(uuids);
  return { ...fixture, session: fixture.scanner.session! };
}
