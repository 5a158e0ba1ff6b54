import { rm } from 'node:fs/promises';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createRefusal } from '../../../src/core/watch/messages';
import { WATCH_CASES } from '../../watch/watchCases';
import { createBuildDirectory, runTool } from '../support/toolchain';

let buildDirectory;

beforeAll(async () => {
  buildDirectory = await createBuildDirectory();
  await runTool('swift', ['build', ...getPackageOptions()]);
});

afterAll(() => rm(buildDirectory, { recursive: true }));

function getPackageOptions() {
  return ['--package-path', __dirname, '--scratch-path', buildDirectory];
}

function runExecutable(commandLine, input = '') {
  return runTool('swift', ['run', '--skip-build', ...getPackageOptions(), ...commandLine], {
    input,
  });
}

describe('the watch app’s WatchModel', () => {
  let observationsByCase;

  beforeAll(async () => {
    const input = JSON.stringify(WATCH_CASES.map(({ steps }) => steps));
    observationsByCase = JSON.parse(await runExecutable(['WatchModelRunner'], input));
  });

  it.each(WATCH_CASES)('$name', (watchCase) => {
    // JSONEncoder omits nil fields.
    const observations = observationsByCase[WATCH_CASES.indexOf(watchCase)].map((observation) => ({
      status: null,
      failure: null,
      ...observation,
      commands: observation.commands.map((text) => JSON.parse(text)),
    }));
    expect(observations).toMatchObject(watchCase.expectedObservations);
  });
});

describe('the phone’s CommandDispatcher', () => {
  async function collectReplies(handlerName) {
    const output = await runExecutable(['CommandDispatcherRunner', handlerName]);
    return output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  }

  it('forwards the reply of JavaScript, and sends no other', async () => {
    expect(await collectReplies('immediate')).toEqual([{ type: 'reply' }]);
  });

  it('replies itself when JavaScript is absent', async () => {
    expect(await collectReplies('absent')).toEqual([
      { type: 'reply', refusal: createRefusal('background') },
    ]);
  });

  it('replies itself after the timeout, and drops the late reply', async () => {
    expect(await collectReplies('late')).toEqual([
      { type: 'reply', refusal: createRefusal('timeout') },
    ]);
  });
});
