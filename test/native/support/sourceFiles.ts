import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** Lists the tracked and untracked files that match a git pathspec, without the ignored ones. */
export function listSourceFiles(pathspec: string) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', '-z', pathspec];
  return execFileSync('git', args, { encoding: 'utf8' }).split('\0').filter(existsSync);
}
