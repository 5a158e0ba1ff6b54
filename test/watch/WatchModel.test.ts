import { describe, expect, it } from 'vitest';

import { WatchModel } from '../../dev/watch/WatchModel';
import { WATCH_CASES } from './watchCases';

function runSteps(steps) {
  const commands = [];
  const haptics = [];
  let lastCommand;
  let nowSeconds = 0;
  const model = new WatchModel({
    sendCommand: (command) => {
      lastCommand = command;
      commands.push(command);
    },
    playHaptic: (haptic) => haptics.push(haptic),
    getMonotonicSeconds: () => nowSeconds,
  });
  const actions = {
    connect: () => model.setReachable(true),
    disconnect: () => model.setReachable(false),
    receive: (text) => model.receiveMessage(text),
    reply: (text) => model.receiveReply(text, lastCommand),
    failDelivery: () => model.failDelivery(lastCommand),
    tapGroup: (groupId) => model.toggleGroup(groupId),
    tapScan: () => model.toggleScan(),
    dismiss: () => model.dismissFailure(),
  };

  return steps.map(({ action, argument, atSeconds }) => {
    nowSeconds = atSeconds;
    actions[action](argument);
    return {
      commands: commands.splice(0),
      haptics: haptics.splice(0),
      groups: model.state?.groups.map((group) => model.describeGroup(group)),
      scanning: model.state?.scanning,
      nearCount: model.state?.counts.near,
      status: model.statusMessage,
      failure: model.failureMessage,
    };
  });
}

describe('the lab’s WatchModel', () => {
  it.each(WATCH_CASES)('$name', ({ steps, expectedObservations }) => {
    expect(runSteps(steps)).toMatchObject(expectedObservations);
  });
});
