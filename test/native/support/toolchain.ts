import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a compiler, a linter or a compiled program, and resolves with its standard output. */
export function runTool(command: string, args: string[], { input = '' } = {}) {
  return new Promise<string>((resolve, reject) => {
    const options = { maxBuffer: MAX_OUTPUT_BYTES };
    const child = execFile(command, args, options, (error, stdout, stderr) => {
      if (!error) {
        resolve(stdout);
      } else if (error.code === 'ENOENT') {
        reject(
          new Error(`${command} is not on PATH. docs/phones.md lists what test:native needs.`),
        );
      } else {
        reject(new Error(`${command} failed (${error.code ?? error.signal}):\n${stdout}${stderr}`));
      }
    });
    if (input) child.stdin?.write(input);
    child.stdin?.end();
  });
}

export function createBuildDirectory() {
  return mkdtemp(join(tmpdir(), 'beacon-native-'));
}
