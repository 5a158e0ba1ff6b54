// The cases that the Swift model and the lab's TypeScript model both pass.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import cases from './cases.json';

const MESSAGE_DIRECTORY = path.join(__dirname, 'messages');

export function readMessageFile(fileName: string) {
  return readFileSync(path.join(MESSAGE_DIRECTORY, fileName), 'utf8');
}

/**
 * A runner performs each step and reports one observation for it. `reply` and `failDelivery` apply
 * to the last command sent. A step expects no command and no haptic unless it lists them.
 */
export const WATCH_CASES = cases.map(({ name, steps }) => ({
  name,
  steps: steps.map(({ action, argument = '', atSeconds = 0 }) => ({
    action,
    argument: ['receive', 'reply'].includes(action) ? readMessageFile(argument) : argument,
    atSeconds,
  })),
  expectedObservations: steps.map(({ expected }) => ({ commands: [], haptics: [], ...expected })),
}));
