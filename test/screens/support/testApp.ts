import { createAppServices } from '../../../src/core/createAppServices';
import type { Platform } from '../../../src/core/Platform';
import { createTestPlatform, DOOR_BEACON, LOBBY_GROUP } from '../../support/testPlatform';

/** All of the app's services together with the test doubles that they run on. */
export async function createEmptyApp<Overrides extends Partial<Platform>>(overrides?: Overrides) {
  const platform = createTestPlatform(overrides);
  return { ...(await createAppServices(platform)), ...platform };
}

/** Adds the group "Lobby test" with the beacons Door 1/7 and Till 1/8. */
export async function createLobbyApp<Overrides extends Partial<Platform>>(overrides?: Overrides) {
  const app = await createEmptyApp(overrides);
  const beacons = [DOOR_BEACON, { ...DOOR_BEACON, label: 'Till', minor: 8 }];
  const [group] = await app.libraryEditor.importGroups([{ ...LOBBY_GROUP, beacons }]);
  const [door, till] = app.library.getBeacons(group.id);
  return { ...app, group, door, till };
}
