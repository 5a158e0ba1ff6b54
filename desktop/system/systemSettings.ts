import { UserError } from '../../src/core/common/errors';
import type { Blocker } from '../../src/core/radio/blockers';
import type { SystemSettings } from '../../src/core/system/SystemSettings';
import { findExecutable } from './findExecutable';
import { spawnDetached } from './spawnDetached';

type CommandLine = readonly [program: string, ...args: string[]];

function listCommands(blocker: Blocker): CommandLine[] {
  switch (process.platform) {
    case 'darwin': {
      const pane =
        blocker === 'bluetooth-denied'
          ? 'com.apple.preference.security?Privacy_Bluetooth'
          : 'com.apple.preferences.Bluetooth';
      return [['open', `x-apple.systempreferences:${pane}`]];
    }
    case 'win32':
      return [['explorer.exe', 'ms-settings:bluetooth']];
    default:
      return [
        ['gnome-control-center', 'bluetooth'],
        ['systemsettings', 'kcm_bluetooth'],
        ['blueman-manager'],
        ['blueberry'],
      ];
  }
}

export const systemSettings: SystemSettings = {
  async openPage(blocker) {
    const command = listCommands(blocker).find(([program]) => findExecutable(program));
    if (!command) {
      throw new UserError('No Bluetooth settings app was found. Use "bluetoothctl" in a terminal.');
    }
    const [program, ...args] = command;
    await spawnDetached(program, args);
  },
};
