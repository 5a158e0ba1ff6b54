import { LOBBY_UUID } from '../support/testPlatform';
import { getButton, getField, openTab } from './beaconFlows';
import type { TestDevice } from './support/TestDevice';
import type { User } from './support/user';

/** Adds a region for every beacon with the lobby's UUID. */
export async function addLobbyRegion(user: User, device: TestDevice) {
  await openTab(user, device, 'Monitoring');
  await user.activate(getButton(device, 'Add region'));
  await user.type(getField(device, 'UUID'), LOBBY_UUID);
  await user.activate(getButton(device, 'Save'));
}

export function getLobbyRegionRow(device: TestDevice) {
  return getButton(device, /^Region E2C56DB5, /);
}
