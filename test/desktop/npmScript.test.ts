import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

it('"npm run beacon" ends the command when npm receives SIGTERM', async () => {
  // Node closes a child's stdin when the child exits, so a second process keeps the input open.
  const input = spawn('cat');
  onTestFinished(() => void input.kill());
  const npm = spawn('npm', ['run', '--silent', '--no-update-notifier', 'beacon', '--', 'decode'], {
    stdio: [input.stdout, 'pipe', 'pipe'],
  });
  input.stdin.write('020106\n');
  await once(npm.stdout, 'data');

  npm.kill('SIGTERM');

  // The stream ends only when every process that inherited it has exited.
  expect(await text(npm.stderr)).toBe('');
});
