// Stands in for advertise.swift and advertise.ps1. Usage: scriptedHelper.mjs STATE_FILE [BEHAVIOR]
// While it advertises, STATE_FILE holds the request line.
import { renameSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const [statePath, behavior] = process.argv.slice(2);

function writeState(text) {
  writeFileSync(`${statePath}.tmp`, text);
  renameSync(`${statePath}.tmp`, statePath);
}

function exitWithFailure(reason) {
  console.error(reason);
  process.exit(1);
}

process.on('exit', () => writeState(''));

for await (const request of createInterface(process.stdin)) {
  if (behavior === 'refuse') exitWithFailure('The adapter cannot advertise.');
  writeState(request === 'stop' ? '' : request);
  // PowerShell ends its lines with CRLF.
  process.stdout.write('ok\r\n');
  if (behavior === 'abort') exitWithFailure('Another program took the adapter.');
}
