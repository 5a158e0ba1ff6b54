import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

export type NodeProcess = ReturnType<typeof spawnNode>;

/** Starts Node. `options.env` is added to this process's variables. */
export function spawnNode(args: string[], options: SpawnOptionsWithoutStdio = {}) {
  // Test runners set these: NODE_PATH to the checkout's packages, and both color variables.
  const unsetVariables = { NODE_PATH: undefined, FORCE_COLOR: undefined };
  const env = { ...process.env, ...unsetVariables, ...options.env };
  const child = spawn(process.execPath, args, { ...options, env });
  const output = { stdout: '', stderr: '' };
  const outputEvents = new EventEmitter();
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text) => {
      output[name] += text;
      outputEvents.emit('data');
    });
  }
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  /** Rejects if the process exits without printing `text` on either stream. */
  async function waitForOutput(text: string) {
    while (!output.stdout.includes(text) && !output.stderr.includes(text)) {
      const event = await Promise.race([once(outputEvents, 'data'), result]);
      if ('exitCode' in event) throw new Error(`Exited before "${text}": ${output.stderr}`);
    }
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return result;
  }
  return { child, output, result, waitForOutput, stop };
}
