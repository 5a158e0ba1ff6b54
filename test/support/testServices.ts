import { createCoreServices } from '../../src/core/createCoreServices';
import type { Platform } from '../../src/core/Platform';
import { createTestPlatform, DOOR_BEACON, LOBBY_GROUP } from './testPlatform';

/** The core services together with the test doubles that they run on. */
export async function createTestServices<Overrides extends Partial<Platform>>(
  overrides?: Overrides,
) {
  const platform = createTestPlatform(overrides);
  return { ...(await createCoreServices(platform)), ...platform };
}

/** Adds the group "Lobby test" with the beacons Door 1/7 and Till 1/8. */
export async function createLobbyServices<Overrides extends Partial<Platform>>(
  overrides?: Overrides,
) {
  const services = await createTestServices(overrides);
  const { libraryEditor } = services;
  const group = await libraryEditor.createGroup(LOBBY_GROUP);
  const door = await libraryEditor.createBeacon(group.id, DOOR_BEACON);
  const till = await libraryEditor.createBeacon(group.id, {
    ...DOOR_BEACON,
    label: 'Till',
    minor: 8,
  });
  return { ...services, group, door, till };
}
