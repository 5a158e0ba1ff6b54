import { closeSync, openSync, writeFileSync } from 'node:fs';

import type { Clock } from '../../../src/core/common/Clock';
import { describeError, UserError } from '../../../src/core/common/errors';
import { RECORDING_HEADER, RecordingWriter } from '../../../src/core/recording/RecordingWriter';
import type { ScanOutput } from './ScanOutput';

function runFileOperation<T>(operation: () => T): T {
  try {
    return operation();
  } catch (cause) {
    throw new UserError('Could not write the recording', { detail: describeError(cause), cause });
  }
}

export function openRecordingOutput(path: string, clock: Clock): ScanOutput {
  const writer = new RecordingWriter(clock);
  const descriptor = runFileOperation(() => openSync(path, 'w'));
  const appendText = (text: string): void =>
    runFileOperation(() => writeFileSync(descriptor, text));

  appendText(RECORDING_HEADER);
  return {
    addSighting: (sighting) => writer.addSighting(sighting),
    flush: () => appendText(writer.takeText()),
    close: () => {
      appendText(writer.takeText());
      closeSync(descriptor);
    },
  };
}
