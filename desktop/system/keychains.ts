// Each tool takes the secret on stdin, because other users can read a command line.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { POWERSHELL, POWERSHELL_OPTIONS } from './powershell';

const SERVICE = 'ble-beacon-simulator';
/** Long enough for the user to answer an unlock prompt. */
const TOOL_TIMEOUT_MS = 60_000;

/** One entry of the system's keychain. A method rejects if the entry or the keychain is missing. */
export interface KeychainEntry {
  readSecret(): Promise<string>;
  /** `secret` must be hexadecimal, so that it needs no quoting. */
  writeSecret(secret: string): Promise<unknown>;
  deleteSecret(): Promise<unknown>;
}

async function runTool(program: string, args: readonly string[], input = ''): Promise<string> {
  const result = promisify(execFile)(program, args, {
    timeout: TOOL_TIMEOUT_MS,
    windowsHide: true,
  });
  // `result` rejects with the cause of a failed write.
  result.child.stdin?.on('error', () => undefined).end(input);
  return (await result).stdout.trim();
}

function createSecretServiceEntry(account: string): KeychainEntry {
  const attributes = ['service', SERVICE, 'account', account];
  return {
    readSecret: () => runTool('secret-tool', ['lookup', ...attributes]),
    writeSecret: (secret) =>
      runTool('secret-tool', ['store', '--label=Ble Beacon Simulator', ...attributes], secret),
    deleteSecret: () => runTool('secret-tool', ['clear', ...attributes]),
  };
}

function createMacKeychainEntry(account: string): KeychainEntry {
  const attributes = ['-s', SERVICE, '-a', account];
  return {
    readSecret: () => runTool('security', ['find-generic-password', ...attributes, '-w']),
    writeSecret: (secret) =>
      runTool('security', ['-i'], `add-generic-password -U ${attributes.join(' ')} -w ${secret}\n`),
    deleteSecret: () => runTool('security', ['delete-generic-password', ...attributes]),
  };
}

function createCredentialLockerEntry(account: string): KeychainEntry {
  const key = `'${SERVICE}', '${account}'`;
  const getType = (name: string): string =>
    `[Windows.Security.Credentials.${name}, Windows.Security.Credentials, ContentType = WindowsRuntime]`;
  const runStatement = (statement: string, input?: string): Promise<string> => {
    const script = `$ErrorActionPreference = 'Stop'; $vault = ${getType('PasswordVault')}::new(); ${statement}`;
    return runTool(POWERSHELL, [...POWERSHELL_OPTIONS, '-Command', script], input);
  };
  return {
    readSecret: () => runStatement(`[Console]::Write($vault.Retrieve(${key}).Password)`),
    writeSecret: (secret) =>
      runStatement(
        `$vault.Add(${getType('PasswordCredential')}::new(${key}, [Console]::In.ReadToEnd()))`,
        secret,
      ),
    deleteSecret: () => runStatement(`$vault.Remove($vault.Retrieve(${key}))`),
  };
}

/** `account` may contain letters, digits and hyphens only. */
export function createKeychainEntry(account: string, platform = process.platform): KeychainEntry {
  if (platform === 'darwin') return createMacKeychainEntry(account);
  if (platform === 'win32') return createCredentialLockerEntry(account);
  return createSecretServiceEntry(account);
}
