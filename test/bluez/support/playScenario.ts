import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { DesktopInstallation } from '../../desktop/support/DesktopInstallation';
import { DOOR_BEACON, LOBBY_UUID } from '../../support/testPlatform';
import type { Guest } from '../guest/Guest';

export function createBeaconStep(minor: number, seconds: number) {
  return { seconds, beacon: { ...DOOR_BEACON, proximityUuid: LOBBY_UUID, minor } };
}

export async function playScenario(installation: DesktopInstallation, steps: object[]) {
  const scenario = { format: 'beacon-scenario', version: 1, name: 'Test', steps };
  await writeFile(join(installation.directory, 'scenario.json'), JSON.stringify(scenario));
  return installation.startBeacon(['play', 'scenario.json', '--json']);
}

/** Returns the first transmission of each run of equal payloads. */
export function listPayloadChanges({ transmissions }: Guest) {
  return transmissions
    .filter(({ data }, index) => !transmissions[index - 1]?.data.equals(data))
    .map(({ data, epochMs }) => ({ hex: data.toString('hex'), epochMs }));
}
