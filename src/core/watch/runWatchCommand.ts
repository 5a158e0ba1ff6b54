import { describeError } from '../common/errors';
import type { CoreServices } from '../createCoreServices';
import { BlockedError } from '../radio/blockers';
import { BackgroundError } from '../radio/suspension';
import type { ScanServices } from '../scan/createScanServices';
import {
  createRefusal,
  parseMessage,
  watchCommandSchema,
  type Refusal,
  type WatchCommand,
} from './messages';

export type CommandDependencies = Pick<
  CoreServices & ScanServices,
  'broadcastCommands' | 'library' | 'scanner'
>;

async function toggleGroup(
  { broadcastCommands, library }: CommandDependencies,
  { groupId, on }: Extract<WatchCommand, { type: 'toggle' }>,
): Promise<Refusal | undefined> {
  if (!library.getGroup(groupId)) return createRefusal('group-gone');
  const isLive = broadcastCommands.liveBeacon?.groupId === groupId;
  if (on ?? !isLive) await broadcastCommands.startGroup(groupId);
  else await broadcastCommands.stopGroup(groupId);
  return undefined;
}

async function toggleScan(
  { scanner }: CommandDependencies,
  { on = !scanner.isScanning }: Extract<WatchCommand, { type: 'scan' }>,
): Promise<void> {
  if (!on) await scanner.stopScan();
  // Starting again would discard the readings of the running scan.
  else if (!scanner.isScanning) await scanner.startScan();
}

/** Runs the command in `message`. Never rejects: resolves with the refusal if there is one. */
export async function runWatchCommand(
  dependencies: CommandDependencies,
  message: string,
): Promise<Refusal | undefined> {
  const command = parseMessage(watchCommandSchema, message);
  if (!command) return createRefusal('unsupported');
  try {
    if (command.type === 'toggle') return await toggleGroup(dependencies, command);
    if (command.type === 'scan') await toggleScan(dependencies, command);
    return undefined;
  } catch (error) {
    if (error instanceof BackgroundError) return createRefusal('background');
    if (error instanceof BlockedError) return { reason: error.blocker, message: error.message };
    return { reason: 'failed', message: describeError(error) };
  }
}
