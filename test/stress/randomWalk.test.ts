import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { systemClock } from '../../src/platform/systemClock';
import { MemoryBackend } from '../sync/support/MemoryBackend';
import { SimulatedPhone } from './SimulatedPhone';
import { CONTROL_ACTIONS, EDIT_ACTIONS, type ConfirmedEdit } from './walkActions';

const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 5_000);
const ACTIONS_PER_WALK = 1_000;
const SEEDS = Array.from({ length: ACTION_COUNT / ACTIONS_PER_WALK }, (_, index) => index + 1);
/** Twice the longest sync backoff. */
const SETTLE_MS = 600_000;

const stepArbitrary = fc.noBias(
  fc.record({
    actionName: fc.constantFrom(...Object.keys({ ...EDIT_ACTIONS, ...CONTROL_ACTIONS })),
    phoneIndex: fc.constantFrom(0, 0, 0, 1),
    value: fc.nat(9_999),
    delayMs: fc.constantFrom(0, 0, 20, 300, 1_500),
  }),
);

beforeEach(() => void vi.useFakeTimers({ now: Date.UTC(2027, 0, 1) }));
afterEach(() => vi.useRealTimers());

async function launchSignedInPhones() {
  let idCount = 0;
  const random = {
    createUuid: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    getFraction: () => 0.5,
  };
  const environment = { clock: systemClock, random, backend: new MemoryBackend(systemClock) };
  const phones = [new SimulatedPhone(environment), new SimulatedPhone(environment)];
  for (const phone of phones) {
    await phone.launchApp();
    await phone.signIn();
  }
  return phones;
}

function expectStateToMatchRadio({ services, radio, watchState }: SimulatedPhone, message: string) {
  const { broadcaster, broadcastCommands, database, scanner, scenarioPlayer } = services;
  const liveBeaconIds = [...database.getRows('beacons').keys()].filter(
    (beaconId) => broadcastCommands.getBeaconState(beaconId) === 'live',
  );
  expect(liveBeaconIds.length + Number(scenarioPlayer.isPlaying), message).toBeLessThanOrEqual(1);
  expect(broadcaster.live?.beacon ?? null, message).toEqual(radio.advertisedBeacon);
  expect(watchState?.liveBeacon?.minor, message).toBe(radio.advertisedBeacon?.minor);
  expect(scanner.phase === 'scanning' && !radio.scanListener, message).toBe(false);
}

/** An edit may be replaced only by a confirmed edit of the same row with an equal or later stamp. */
async function expectNoLostEdit(
  { storage }: SimulatedPhone,
  edits: (ConfirmedEdit & { updatedAt: number })[],
) {
  for (const { table, id, updatedAt } of edits) {
    const storedRow = (await storage.readTable(table)).find((row) => row.id === id);
    const candidates = edits.filter((edit) => edit.id === id && edit.updatedAt >= updatedAt);
    expect(storedRow).toBeOneOf(
      candidates.map((edit) =>
        expect.objectContaining({ ...edit.fields, updatedAt: edit.updatedAt }),
      ),
    );
  }
}

it.each(SEEDS)(
  'walk %i matches the radio at every step and loses no confirmed edit',
  async (seed) => {
    const phones = await launchSignedInPhones();
    const confirmedEdits = [];
    const unexpectedErrors = [];
    const liveSourceKinds = new Set();

    async function runAction(phone: SimulatedPhone, actionName: string, value: number) {
      if (actionName in CONTROL_ACTIONS)
        return void (await CONTROL_ACTIONS[actionName](phone, value));
      const { database } = phone.services;
      for (const edit of await EDIT_ACTIONS[actionName](phone, value)) {
        const { updatedAt } = database.getRows(edit.table).get(edit.id);
        confirmedEdits.push({ ...edit, updatedAt });
      }
    }

    const steps = fc.sample(stepArbitrary, { seed, numRuns: ACTIONS_PER_WALK });
    for (const [stepIndex, { actionName, phoneIndex, value, delayMs }] of steps.entries()) {
      // Not awaited, so that actions overlap while the radio or the network is slow.
      runAction(phones[phoneIndex], actionName, value).catch((error) => {
        if (!(error instanceof UserError)) unexpectedErrors.push(error);
      });
      await vi.advanceTimersByTimeAsync(delayMs);
      for (const phone of phones) {
        expectStateToMatchRadio(phone, `step ${stepIndex}, ${actionName}`);
        liveSourceKinds.add(phone.services.broadcaster.live?.source.kind);
      }
    }

    for (const { storage, network, lifecycle } of phones) {
      storage.writeError = null;
      network.dropsPushResponses = false;
      network.setOffline(false);
      lifecycle.setForeground(true);
    }
    await vi.advanceTimersByTimeAsync(SETTLE_MS);

    expect(unexpectedErrors).toEqual([]);
    for (const phone of phones) await expectNoLostEdit(phone, confirmedEdits);
    // A walk in which every action is refused would pass the checks above.
    expect(confirmedEdits.length).toBeGreaterThan(20);
    expect(liveSourceKinds).toEqual(new Set([undefined, 'beacon', 'scenario']));
  },
);
