import { setImmediate } from 'node:timers/promises';

import { Monitoring } from '../../src/core/monitoring/Monitoring';
import { createTestServices } from '../support/testServices';
import { FakeRegionMonitor, LOBBY_REGION } from './FakeRegionMonitor';

/** The test doubles resolve in microtasks, which all run before the next macrotask. */
export function flushPromises() {
  return setImmediate();
}

export async function launchMonitoring(overrides = {}) {
  const services = await createTestServices({
    regionMonitor: new FakeRegionMonitor(),
    ...overrides,
  });
  const monitoring = new Monitoring(services);
  await flushPromises();
  return { ...services, monitoring };
}

/** Writes regions directly to the database, as a sync does. */
export async function mergeRegions({ database, stamper }, regionIds: string[]) {
  await database.transact((changes) => {
    for (const [major, id] of regionIds.entries()) {
      changes.regions.set(id, { ...stamper.stampNewRow(), ...LOBBY_REGION, id, major });
    }
  });
  await flushPromises();
}

export function createIds(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}-${String(index).padStart(2, '0')}`);
}
