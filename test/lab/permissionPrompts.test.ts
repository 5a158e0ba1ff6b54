import { setImmediate as flushTasks } from 'node:timers/promises';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { Lab } from '../../dev/Lab';
import type { VirtualDevice } from '../../dev/system/VirtualDevice';
import { systemClock } from '../../src/platform/systemClock';

let lab: Lab;
let phone: VirtualDevice;

beforeEach(() => {
  lab = new Lab(systemClock);
  phone = lab.addDevice('android', 'lab-page');
});
afterEach(() => lab.dispose());

/** Allows every prompt except `deniedPromptId`, and returns the ids of those shown. */
async function answerPrompts(activity, deniedPromptId?) {
  const shownPromptIds = [];
  const request = phone.radio.requestAccess(activity);
  while (phone.prompter.openPromptId) {
    const promptId = phone.prompter.openPromptId;
    shownPromptIds.push(promptId);
    phone.prompter.answerPrompt(promptId, promptId !== deniedPromptId);
    await flushTasks();
  }
  await request;
  return shownPromptIds;
}

it.each([
  ['broadcast', ['bluetooth']],
  ['scan', ['bluetooth', 'location']],
  ['monitor', ['bluetooth', 'location', 'always-location', 'notifications']],
])('prompts for what "%s" needs', async (activity, expectedPromptIds) => {
  expect(await answerPrompts(activity)).toEqual(expectedPromptIds);
});

it('ends the sequence at a refusal', async () => {
  expect(await answerPrompts('monitor', 'location')).toEqual(['bluetooth', 'location']);
});

it.each(['bluetooth', 'location', 'always-location', 'notifications'])(
  'does not repeat a refused %s prompt',
  async (promptId) => {
    await answerPrompts('monitor', promptId);
    expect(await answerPrompts('monitor')).toEqual([]);
  },
);

it('resolves a request whose permission is granted in the settings instead', async () => {
  const request = phone.radio.requestAccess('broadcast');
  phone.updateSettings({ bluetoothPermission: 'granted' });
  expect(await request).toMatchObject({ bluetooth: 'on' });
});

it('ignores a second answer to the same prompt', async () => {
  void phone.radio.requestAccess('scan');
  phone.prompter.answerPrompt('bluetooth', true);
  await flushTasks();
  phone.prompter.answerPrompt('bluetooth', true);
  expect(phone.prompter.openPromptId).toBe('location');
});
