import { closeSync, openSync, writeFileSync } from 'node:fs';

import type { Clock } from '../../../src/core/common/Clock';
import { wrapError } from '../../../src/core/common/errors';
import { RECORDING_HEADER, RecordingWriter } from '../../../src/core/recording/RecordingWriter';
import type { ScanOutput } from './ScanOutput';

function runFileOperation<T>(operation: () => T): T {
  try {
    return operation();
  } catch (cause) {
    throw wrapError('Could not write the recording', cause);
  }
}

/** An existing file at `path` is left intact if the scan fails before its first sighting. */
export function openRecordingOutput(path: string, clock: Clock): ScanOutput {
  const writer = new RecordingWriter(clock);
  const descriptor = runFileOperation(() => openSync(path, 'a'));
  let hasWrittenHeader = false;

  function writeRows(rows: string): void {
    runFileOperation(() => {
      // Writing by path truncates the file.
      if (!hasWrittenHeader) writeFileSync(path, RECORDING_HEADER);
      hasWrittenHeader = true;
      writeFileSync(descriptor, rows);
    });
  }

  function flush(): void {
    const rows = writer.takeText();
    if (rows) writeRows(rows);
  }

  return {
    addSighting: (sighting) => writer.addSighting(sighting),
    flush,
    close(hasScanFailed) {
      if (hasScanFailed) flush();
      else writeRows(writer.takeText());
      closeSync(descriptor);
    },
  };
}
