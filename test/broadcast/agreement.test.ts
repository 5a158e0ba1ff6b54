import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { createLobbyServices } from '../support/testServices';

const ACTIONS = {
  startDoor: ({ broadcastCommands, door }) => broadcastCommands.startBeacon(door.id),
  startTill: ({ broadcastCommands, till }) => broadcastCommands.startBeacon(till.id),
  stopDoor: ({ broadcastCommands, door }) => broadcastCommands.stopBeacon(door.id),
  stopAny: ({ broadcaster }) => broadcaster.stop(),
  changePower: ({ libraryEditor, door }, value) =>
    libraryEditor.updateBeacon(door.id, { measuredPower: -20 - (value % 80) }),
  toggleBluetooth: ({ radio }) =>
    radio.setStatus({ bluetooth: radio.status.bluetooth === 'on' ? 'off' : 'on' }),
  toggleForeground: ({ lifecycle }) => lifecycle.setForeground(!lifecycle.isForeground()),
  setLatency: ({ radio }, value) => (radio.latencyMs = value),
  toggleRefusal: ({ radio }) =>
    (radio.advertiseError = radio.advertiseError ? null : new UserError('Refused')),
  toggleStopFailure: ({ radio }) =>
    (radio.stopAdvertisingError = radio.stopAdvertisingError ? null : new UserError('Busy')),
  dropAdvertisement: ({ radio }) =>
    radio.advertisedBeacon && radio.dropAdvertisement(new UserError('Dropped')),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  value: fc.nat(800),
  delayMs: fc.constantFrom(0, 0, 10, 300),
});

afterEach(() => vi.useRealTimers());

it('settles with the displayed state equal to the advertised one after any action sequence', async () => {
  vi.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { size: 'max', maxLength: 25 }), async (steps) => {
      const services = await createLobbyServices();
      for (const { action, value, delayMs } of steps) {
        void Promise.allSettled([ACTIONS[action](services, value)]);
        await vi.advanceTimersByTimeAsync(delayMs);
      }
      await vi.runAllTimersAsync();

      const { broadcaster, radio } = services;
      expect(broadcaster.live?.beacon ?? null).toEqual(radio.advertisedBeacon);
      expect(broadcaster.requested).toEqual(broadcaster.live);
    }),
    { seed: 7, numRuns: 3_000 },
  );
});
