import { beforeEach, expect, test } from 'vitest';

import { createServices, WALK } from './support';

let store, storage, scenarioId;

beforeEach(async () => {
  ({ scenarioStore: store, storage } = await createServices());
  scenarioId = await store.addScenario({
    ...WALK,
    steps: [1, 2, 3].map((seconds) => ({ seconds })),
  });
});

const getStep = (index) => store.getScenario(scenarioId).steps[index];
const getDurations = () => store.getScenario(scenarioId).steps.map(({ seconds }) => seconds);

test.each([[WALK.steps], [[]]])('a scenario is read back after a restart', async (steps) => {
  const scenario = { name: 'Tour', repeat: 'forever', steps };
  const tourId = await store.addScenario(scenario);
  const { scenarioStore } = await createServices({ storage });
  expect(scenarioStore.getScenario(tourId)).toMatchObject(scenario);
});

test('a name in use gets a suffix within the length limit', async () => {
  await store.addScenario({ ...WALK, name: 'x'.repeat(40) });
  const copyId = await store.addScenario({ ...WALK, name: 'X'.repeat(40) });
  expect(store.getScenario(copyId).name).toBe(`${'X'.repeat(38)} 2`);
});

test('renaming to the name of another scenario is refused', async () => {
  await store.addScenario({ ...WALK, name: 'Tour' });
  await expect(store.updateDetails(scenarioId, { name: 'tour', repeat: 1 })).rejects.toThrow(
    'Another scenario',
  );
});

test('two moves that overlap in time both move the same step', async () => {
  const { key } = getStep(2);
  await Promise.all([store.moveStep(scenarioId, key, -1), store.moveStep(scenarioId, key, -1)]);
  expect(getDurations()).toEqual([3, 1, 2]);
});

test('the first step cannot move up', async () => {
  await store.moveStep(scenarioId, getStep(0).key, -1);
  expect(getDurations()).toEqual([1, 2, 3]);
});

test('a duplicate follows its original and is edited separately', async () => {
  await store.duplicateStep(scenarioId, getStep(0));
  await store.replaceStep(scenarioId, { ...getStep(1), seconds: 9 }, 1);
  expect(getDurations()).toEqual([1, 9, 2, 3]);
});

test('deleting a step twice does not delete its neighbor', async () => {
  const { key } = getStep(1);
  await Promise.allSettled([store.deleteStep(scenarioId, key), store.deleteStep(scenarioId, key)]);
  expect(getDurations()).toEqual([1, 3]);
});

test('step 1,001 is refused', async () => {
  const fullId = await store.addScenario({ ...WALK, steps: Array(1000).fill({ seconds: 1 }) });
  await expect(store.addStep(fullId, { seconds: 1 })).rejects.toThrow('at most 1,000 steps');
});

test('an invalid step is not stored', async () => {
  await expect(store.addStep(scenarioId, { seconds: NaN })).rejects.toThrow('Not a valid scenario');
});

test('a failed write changes nothing', async () => {
  storage.writeError = new Error('Disk full');
  await expect(store.deleteStep(scenarioId, getStep(0).key)).rejects.toThrow('Could not save');
  expect(getDurations()).toEqual([1, 2, 3]);
});
