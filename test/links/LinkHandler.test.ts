import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { LinkHandler } from '../../src/core/links/LinkHandler';
import { createScanServices } from '../../src/core/scan/createScanServices';
import { createScenarioServices } from '../../src/core/scenario/createScenarioServices';
import { WALK } from '../scenario/support';
import { LOBBY_UUID } from '../support/testPlatform';
import { createLobbyServices } from '../support/testServices';

const DOOR_PATH = `broadcast/start?uuid=${LOBBY_UUID}&major=1&minor=7`;

let services, handler, radio;

beforeEach(async () => {
  vi.useFakeTimers();
  const core = await createLobbyServices();
  services = { ...core, ...createScanServices(core), ...createScenarioServices(core) };
  handler = new LinkHandler(services);
  radio = services.radio;
  await services.scenarioStore.addScenario(WALK);
});
afterEach(() => void vi.useRealTimers());

async function openLinks(...paths) {
  for (const path of paths) services.linkSource.openLink(`blebeacon://${path}`);
  await vi.advanceTimersByTimeAsync(0);
}

describe('by default', () => {
  test('a link starts nothing until it is confirmed', async () => {
    await openLinks(DOOR_PATH);
    expect(radio.advertisedBeacon).toBeNull();
    await handler.confirmCommand();
    expect(radio.advertisedBeacon.minor).toBe(7);
  });

  test('a dismissed link cannot be confirmed', async () => {
    await openLinks(DOOR_PATH);
    handler.dismissCommand();
    await handler.confirmCommand();
    expect(radio.advertisedBeacon).toBeNull();
  });

  test('a scenario that was deleted before the confirmation is not played', async () => {
    await openLinks('scenario/start?name=Walk');
    await services.scenarioStore.deleteScenario(services.scenarioStore.findByName('Walk').id);
    await expect(handler.confirmCommand()).rejects.toThrow('no scenario named “Walk”');
  });

  test('a refused link withdraws the question of the previous one', async () => {
    await openLinks(DOOR_PATH, 'broadcast/begin');
    expect(handler.pendingCommand).toBeNull();
  });

  test('a stop link needs confirmation too', async () => {
    await services.broadcastCommands.startBeacon(services.door.id);
    await openLinks('broadcast/stop');
    expect([handler.pendingCommand.title, radio.advertisedBeacon.minor]).toEqual([
      'Stop broadcast',
      7,
    ]);
  });

  test.each(['', 'expo-development-client/?url=x'])('the link "%s" is ignored', async (path) => {
    await openLinks(path);
    expect([handler.pendingCommand, services.notices.items]).toEqual([null, []]);
  });
});

describe('with automation links allowed', () => {
  beforeEach(() =>
    services.settings.update((settings) => ({ ...settings, allowAutomationLinks: true })),
  );

  test('a link to a saved beacon shows that beacon as live', async () => {
    await openLinks(DOOR_PATH);
    expect(services.broadcastCommands.liveBeacon.id).toBe(services.door.id);
  });

  test('a link with another power broadcasts it, and leaves the saved beacon unchanged', async () => {
    await openLinks(`${DOOR_PATH}&power=-70`);
    expect(radio.advertisedBeacon.measuredPower).toBe(-70);
    expect(services.library.getBeacon(services.door.id).measuredPower).toBe(-59);
  });

  test('a link that arrives before the app is in the foreground waits for it', async () => {
    services.lifecycle.setForeground(false);
    await openLinks(DOOR_PATH);
    services.lifecycle.setForeground(true);
    await vi.advanceTimersByTimeAsync(0);
    expect([radio.advertisedBeacon.minor, services.notices.items]).toEqual([7, []]);
  });

  test('links that arrive together run in order', async () => {
    await openLinks('scenario/start?name=walk', 'scenario/skip', 'scenario/skip');
    expect(radio.advertisedBeacon.minor).toBe(8);
  });

  test('a link starts a scan', async () => {
    await openLinks(`scan/start?uuid=${LOBBY_UUID}`);
    expect([services.scanner.isScanning, radio.scannedUuids]).toEqual([true, [LOBBY_UUID]]);
  });

  test('a link stops a scan', async () => {
    await services.scanner.startScan([LOBBY_UUID]);
    await openLinks('scan/stop');
    expect(radio.scanListener).toBeNull();
  });

  test.each(['scenario/stop', 'broadcast/stop'])(
    '%s ends a scenario during silence',
    async (path) => {
      await openLinks('scenario/start?name=Walk', 'scenario/skip');
      expect(services.scenarioPlayer.isPlaying).toBe(true);
      await openLinks(path);
      expect(services.scenarioPlayer.playback).toBeNull();
    },
  );

  test.each([
    ['broadcast/begin', 'Not a valid link'],
    ['scenario/start?name=Tour', 'This device has no scenario named “Tour”'],
    ['scenario/skip', 'No scenario is playing'],
  ])('%s gives a notice and a log entry', async (path, message) => {
    await openLinks(path);
    expect(services.notices.items).toMatchObject([{ tone: 'error', message }]);
    expect(services.log.events).toMatchObject([
      { type: 'error', message: expect.stringContaining(message) },
    ]);
  });
});
