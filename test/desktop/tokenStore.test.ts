import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createKeychainEntry } from '../../desktop/system/keychains';
import { SystemTokenStore } from '../../desktop/system/SystemTokenStore';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

const TOKEN = '{"serverUrl":"https://sync.example.com","token":"a b\'c"}';

/** Stands in for the keychain tool of each system. It fails while the file "locked" exists. */
const SCRIPTED_TOOL = `#!/bin/sh
cd "$(dirname "$0")"
echo "$*" >>arguments
[ -e locked ] && exit 1
case "$*" in
  store* | *'$vault.Add('*) cat >secret ;;
  -i) sed 's/^add-generic-password .* -w //' >secret ;;
  clear* | delete-generic-password* | *'$vault.Remove('*) rm secret ;;
  lookup* | find-generic-password* | *'.Password)') cat secret ;;
  *) exit 2 ;;
esac`;

describe.each([
  ['linux', 'secret-tool'],
  ['darwin', 'security'],
  ['win32', 'powershell.exe'],
] as const)('the token store on %s, with a scripted %s', (platform, toolName) => {
  let directory: string;
  const getPath = (name: string) => join(directory, name);
  const openStore = () =>
    new SystemTokenStore(createKeychainEntry('test', platform), getPath('token'));
  const lockKeychain = () => writeFileSync(getPath('locked'), '');
  const unlockKeychain = () => rmSync(getPath('locked'));

  beforeEach(() => {
    directory = createTemporaryDirectory();
    writeFileSync(getPath(toolName), SCRIPTED_TOOL, { mode: 0o755 });
    vi.stubEnv('PATH', `${directory}${delimiter}${process.env.PATH}`);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('keeps the token in the keychain and in no file', async () => {
    await openStore().writeToken(TOKEN);
    expect(await openStore().readToken()).toBe(TOKEN);
    expect(existsSync(getPath('token'))).toBe(false);
  });

  it('puts the token on no command line', async () => {
    await openStore().writeToken(TOKEN);
    const secret = readFileSync(getPath('secret'), 'utf8').trim();
    expect(readFileSync(getPath('arguments'), 'utf8')).not.toContain(secret);
  });

  it('deletes the token from the keychain', async () => {
    await openStore().writeToken(TOKEN);
    await openStore().writeToken(null);
    expect(existsSync(getPath('secret'))).toBe(false);
    expect(await openStore().readToken()).toBeNull();
  });

  it('falls back to a file that only the user can read', async () => {
    lockKeychain();
    await openStore().writeToken(TOKEN);
    expect(await openStore().readToken()).toBe(TOKEN);
    expect(statSync(getPath('token')).mode & 0o777).toBe(0o600);
  });

  it('stays signed out if the keychain was locked during sign-out', async () => {
    await openStore().writeToken(TOKEN);
    lockKeychain();
    await openStore().writeToken(null);
    unlockKeychain();
    expect(await openStore().readToken()).toBeNull();
  });

  it('replaces the fallback file once the keychain works', async () => {
    lockKeychain();
    await openStore().writeToken('old token');
    unlockKeychain();
    await openStore().writeToken(TOKEN);
    expect(await openStore().readToken()).toBe(TOKEN);
  });
});
