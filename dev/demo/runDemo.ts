import { router } from 'expo-router';

import walkInAndLeave from '../../examples/walk-in-and-leave.json';
import type { AppServices } from '../../src/core/createAppServices';
import { parseScenarioFile } from '../../src/core/scenario/scenarioFile';
import type { DemoRole } from '../protocol';
import { DEMO_GROUPS, LOBBY_UUID, MUSEUM_UUID } from './demoGroups';

/** Adds only what is missing, so that a second run duplicates nothing and keeps the user's edits. */
async function addDemoData({ library, libraryEditor, scenarioStore }: AppServices): Promise<void> {
  const usedUuids = library.groups
    .filter(({ id }) => library.getBeaconCount(id) > 0)
    .map(({ proximityUuid }) => proximityUuid);
  await libraryEditor.importGroups(
    DEMO_GROUPS.filter(({ proximityUuid }) => !usedUuids.includes(proximityUuid)),
  );
  if (scenarioStore.scenarios.length === 0) {
    await scenarioStore.addScenario(parseScenarioFile(JSON.stringify(walkInAndLeave)));
  }
}

/** A device's part of "Load demo", through the same commands as the screens use. */
export async function runDemo(services: AppServices, role: DemoRole): Promise<void> {
  const { library, broadcastCommands, scanner } = services;
  await addDemoData(services);
  if (role === 'scanner') {
    router.navigate('/scan');
    return scanner.startScan([LOBBY_UUID, MUSEUM_UUID]);
  }
  const lobby = library.groups.find(
    ({ id, proximityUuid }) => proximityUuid === LOBBY_UUID && library.getBeaconCount(id) > 0,
  );
  if (!lobby) throw new Error(`No group has the UUID ${LOBBY_UUID} after addDemoData`);
  router.navigate(`/beacons/${lobby.id}`);
  await broadcastCommands.startGroup(lobby.id);
}
