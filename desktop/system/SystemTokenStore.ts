import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';

import { SerialQueue } from '../../src/core/common/SerialQueue';
import type { TokenStore } from '../../src/core/sync/SyncPlatform';
import type { KeychainEntry } from './keychains';
import { writePrivateFile } from './writePrivateFile';

/**
 * Keeps the token in the keychain, or in a private file if that fails. The file exists only while it
 * is newer than the keychain's entry, so an empty file masks an entry that could not be deleted.
 */
export class SystemTokenStore implements TokenStore {
  private readonly keychainEntry: KeychainEntry;
  private readonly filePath: string;
  private readonly queue = new SerialQueue();

  constructor(keychainEntry: KeychainEntry, filePath: string) {
    this.keychainEntry = keychainEntry;
    this.filePath = filePath;
  }

  readToken(): Promise<string | null> {
    return this.queue.run(async () => {
      const token = existsSync(this.filePath)
        ? await readFile(this.filePath, 'utf8')
        : await this.readKeychain();
      return token || null;
    });
  }

  writeToken(token: string | null): Promise<void> {
    return this.queue.run(async () => {
      if (await this.tryWriteKeychain(token)) await rm(this.filePath, { force: true });
      else await writePrivateFile(this.filePath, token ?? '');
    });
  }

  private async readKeychain(): Promise<string> {
    const secret = await this.keychainEntry.readSecret().catch(() => '');
    return Buffer.from(secret, 'hex').toString();
  }

  private async tryWriteKeychain(token: string | null): Promise<boolean> {
    try {
      if (token === null) await this.keychainEntry.deleteSecret();
      else await this.keychainEntry.writeSecret(Buffer.from(token).toString('hex'));
    } catch {
      return false;
    }
    // The value is read back, because a tool in interactive mode can exit with 0 after a failure.
    return (await this.readKeychain()) === (token ?? '');
  }
}
