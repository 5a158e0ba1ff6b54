import { rm } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createRefusal } from '../../../src/core/watch/messages';
import { WATCH_CASES } from '../../watch/watchCases';
import { createBuildDirectory, runTool } from '../support/toolchain';

let buildDirectory;

beforeAll(async () => {
  buildDirectory = await createBuildDirectory();
});

afterAll(() => rm(buildDirectory, { recursive: true }));

async function compileRunner(runnerName, sourcePaths) {
  const binaryPath = path.join(buildDirectory, runnerName);
  const runnerPath = path.join(__dirname, `${runnerName}.swift`);
  await runTool('swiftc', ['-swift-version', '5', ...sourcePaths, runnerPath, '-o', binaryPath]);
  return binaryPath;
}

describe('the watch app’s WatchModel', () => {
  let binaryPath;

  beforeAll(async () => {
    binaryPath = await compileRunner('WatchModelRunner', [
      'targets/watch/Model/Messages.swift',
      'targets/watch/Model/WatchModel.swift',
    ]);
  });

  it.each(WATCH_CASES)('$name', async ({ steps, expectedObservations }) => {
    const output = await runTool(binaryPath, [], { input: JSON.stringify(steps) });

    // JSONEncoder omits nil fields.
    const observations = JSON.parse(output).map((observation) => ({
      status: null,
      failure: null,
      ...observation,
      commands: observation.commands.map((text) => JSON.parse(text)),
    }));
    expect(observations).toMatchObject(expectedObservations);
  });
});

describe('the phone’s CommandDispatcher', () => {
  let binaryPath;

  beforeAll(async () => {
    binaryPath = await compileRunner('CommandDispatcherRunner', [
      'modules/watch-link/ios/CommandDispatcher.swift',
    ]);
  });

  async function collectReplies(handlerName) {
    const output = await runTool(binaryPath, [handlerName]);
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
