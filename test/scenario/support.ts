import { createScenarioServices } from '../../src/core/scenario/createScenarioServices';
import { DOOR_BEACON, LOBBY_UUID } from '../support/testPlatform';
import { createTestServices } from '../support/testServices';

export const DOOR = { ...DOOR_BEACON, proximityUuid: LOBBY_UUID };
export const TILL = { ...DOOR, label: 'Till', minor: 8 };

export const WALK = {
  name: 'Walk',
  repeat: 1,
  steps: [{ seconds: 10, beacon: DOOR }, { seconds: 20 }, { seconds: 10, beacon: TILL }],
};

export async function createServices(overrides?) {
  const core = await createTestServices(overrides);
  return { ...core, ...createScenarioServices(core) };
}

export function createFileText(content) {
  return JSON.stringify({ format: 'beacon-scenario', version: 1, name: 'Walk', ...content });
}
