import { describe, expect, it } from 'vitest';

import { DuplicateRegionError } from '../../src/core/monitoring/Monitoring';
import { describeMajorMinor } from '../../src/core/monitoring/regionFilter';
import { LOBBY_REGION } from './FakeRegionMonitor';
import { createIds, flushPromises, launchMonitoring, mergeRegions } from './launchMonitoring';

function getRegisteredIds({ regionMonitor }) {
  return regionMonitor.regions.map(({ id }) => id);
}

describe('registration', () => {
  it('registers an empty library at launch, which removes leftover native regions', async () => {
    const { regionMonitor } = await launchMonitoring();
    expect(regionMonitor.regions).toEqual([]);
  });

  it('registers a new region without its sync fields', async () => {
    const { monitoring, regionMonitor } = await launchMonitoring();
    await monitoring.addRegion({ ...LOBBY_REGION, major: 0 });
    await flushPromises();
    expect(regionMonitor.regions).toEqual([{ ...LOBBY_REGION, major: 0, id: expect.any(String) }]);
  });

  it('registers a changed toggle', async () => {
    const app = await launchMonitoring();
    await mergeRegions(app, ['a']);
    await app.monitoring.setNotification('a', 'notifyExit', false);
    await flushPromises();
    expect(app.regionMonitor.regions).toMatchObject([{ notifyEntry: true, notifyExit: false }]);
  });

  it('logs a repeated failure once', async () => {
    const app = await launchMonitoring();
    app.regionMonitor.setRegionsError = new Error('Scan failed');
    await mergeRegions(app, ['a']);
    await app.monitoring.registerRegions();
    expect(app.log.events).toMatchObject([{ type: 'error', message: 'Scan failed' }]);
  });

  it('reports a failure until a retry succeeds', async () => {
    const app = await launchMonitoring();
    app.regionMonitor.setRegionsError = new Error('Scan failed');
    await mergeRegions(app, ['a']);
    expect(app.monitoring.registrationFailure).toBe('Scan failed');

    app.regionMonitor.setRegionsError = null;
    await app.monitoring.registerRegions();
    expect(app.monitoring.registrationFailure).toBeNull();
    expect(getRegisteredIds(app)).toEqual(['a']);
  });
});

describe('slots after 15 local and 15 synced regions', () => {
  // The synced ids sort first, so id order alone would displace local regions.
  const localIds = createIds('b', 15);
  const syncedIds = createIds('a', 15);

  async function launchWithMergedRegions() {
    const app = await launchMonitoring();
    await mergeRegions(app, localIds);
    await mergeRegions(app, syncedIds);
    return app;
  }

  it('keeps the monitored regions and fills the free slots in id order', async () => {
    const app = await launchWithMergedRegions();
    expect(getRegisteredIds(app)).toEqual([...syncedIds.slice(0, 5), ...localIds]);
  });

  it('keeps the other regions, without a status', async () => {
    const { library, monitoring } = await launchWithMergedRegions();
    const unmonitoredRegions = library.regions.filter(({ id }) => !monitoring.getStatus(id));
    expect(unmonitoredRegions.map(({ id }) => id)).toEqual(syncedIds.slice(5));
  });

  it('assigns the same slots after a restart', async () => {
    const { storage } = await launchWithMergedRegions();
    const restartedApp = await launchMonitoring({ storage });
    expect(getRegisteredIds(restartedApp)).toEqual([...syncedIds.slice(0, 5), ...localIds]);
  });

  it('gives the slot of a deleted region to the next id', async () => {
    const app = await launchWithMergedRegions();
    await app.libraryEditor.deleteRegion(localIds[0]);
    await flushPromises();
    expect(getRegisteredIds(app)).toEqual([...syncedIds.slice(0, 6), ...localIds.slice(1)]);
  });
});

describe('permissions', () => {
  async function launchWithStatus(status) {
    const app = await launchMonitoring();
    app.radio.setStatus(status);
    return app;
  }

  it('prompts when the user adds a region', async () => {
    const { monitoring, radio } = await launchWithStatus({ location: 'undetermined' });
    await monitoring.addRegion(LOBBY_REGION);
    expect(radio.accessRequestCount).toBe(1);
  });

  it('does not prompt for a synced region', async () => {
    const app = await launchWithStatus({ location: 'undetermined' });
    await mergeRegions(app, ['a']);
    expect(app.radio.accessRequestCount).toBe(0);
  });

  it('does not prompt at launch', async () => {
    const app = await launchWithStatus({ location: 'undetermined' });
    await mergeRegions(app, ['a']);
    await launchMonitoring({ storage: app.storage, radio: app.radio });
    expect(app.radio.accessRequestCount).toBe(0);
  });

  it('keeps the region and reports the blocker after a refusal', async () => {
    const { monitoring, library, notices } = await launchWithStatus({ location: 'when-in-use' });
    await monitoring.addRegion(LOBBY_REGION);
    await flushPromises();
    expect(library.regions).toHaveLength(1);
    expect(monitoring.blocker).toBe('always-location-denied');
    expect(notices.items).toEqual([]);
  });

  it('has no blocker without regions', async () => {
    const { monitoring } = await launchWithStatus({ bluetooth: 'off' });
    expect(monitoring.blocker).toBeNull();
  });

  it('needs notifications only once a region notifies', async () => {
    const { monitoring, library } = await launchWithStatus({ notifications: 'denied' });
    await monitoring.addRegion({ ...LOBBY_REGION, notifyEntry: false, notifyExit: false });
    expect(monitoring.blocker).toBeNull();

    await monitoring.setNotification(library.regions[0].id, 'notifyExit', true);
    expect(monitoring.blocker).toBe('notifications-denied');
  });
});

describe('filters', () => {
  it('refuses a second region with the same filter', async () => {
    const { monitoring } = await launchMonitoring();
    await monitoring.addRegion(LOBBY_REGION);
    await expect(monitoring.addRegion(LOBBY_REGION)).rejects.toThrow(DuplicateRegionError);
  });

  it('distinguishes major 0 from any major', async () => {
    const { monitoring, library } = await launchMonitoring();
    await monitoring.addRegion(LOBBY_REGION);
    await monitoring.addRegion({ ...LOBBY_REGION, major: 0 });
    await monitoring.addRegion({ ...LOBBY_REGION, major: 0, minor: 0 });
    expect(library.regions.map(describeMajorMinor).sort()).toEqual([
      'any major and minor',
      'major 0 · any minor',
      'major 0 · minor 0',
    ]);
  });

  it('edits a region that a sync duplicated', async () => {
    const app = await launchMonitoring();
    await mergeRegions(app, ['a']);
    await mergeRegions(app, ['b']);
    await app.monitoring.updateRegion('b', { ...LOBBY_REGION, major: 0, notifyExit: false });
    expect(app.library.getRegion('b').notifyExit).toBe(false);
  });
});
