import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts a process that can outlive this one. Rejects if `program` cannot be started. */
export async function spawnDetached(program: string, args: readonly string[]): Promise<void> {
  const child = spawn(program, args, { detached: true, stdio: 'ignore' });
  child.unref();
  await once(child, 'spawn');
}
