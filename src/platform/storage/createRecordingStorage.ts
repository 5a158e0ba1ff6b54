import { File, FileMode, Paths } from 'expo-file-system';

import type { RecordingStorage } from '../../core/recording/RecordingStorage';

/** A file in the document directory, which the system never purges. */
export function createRecordingStorage(name: string): RecordingStorage {
  const file = new File(Paths.document, `${name}.csv`);
  return {
    async readText() {
      return file.exists ? file.text() : '';
    },
    async appendText(text) {
      if (!file.exists) file.create();
      // On iOS, `file.write` appends through an API that raises an NSException when the disk is full.
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    },
    async clearText() {
      if (file.exists) file.delete();
    },
  };
}
