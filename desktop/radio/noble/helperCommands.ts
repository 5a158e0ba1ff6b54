import { join } from 'node:path';

import { POWERSHELL, POWERSHELL_OPTIONS } from '../../system/powershell';
import type { HelperCommand } from './HelperProcess';

/** The build copies this directory next to the bundled code. */
const HELPERS_DIRECTORY = join(__dirname, 'helpers');

export const HELPER_COMMANDS: Record<'darwin' | 'win32', HelperCommand> = {
  darwin: {
    program: 'swift',
    args: [join(HELPERS_DIRECTORY, 'advertise.swift')],
    installHint: 'Install the command line developer tools with "xcode-select --install".',
  },
  win32: {
    program: POWERSHELL,
    args: [
      ...POWERSHELL_OPTIONS,
      // The default policy runs no script file. This option applies to the one process only.
      ...['-ExecutionPolicy', 'Bypass'],
      ...['-File', join(HELPERS_DIRECTORY, 'advertise.ps1')],
    ],
    installHint: 'Windows PowerShell (powershell.exe) must be on PATH.',
  },
};
