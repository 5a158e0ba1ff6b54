import { action, makeObservable, observable } from 'mobx';

import { describeError, UserError } from '../common/errors';
import { SerialQueue } from '../common/SerialQueue';
import type { Notices } from '../notices/Notices';
import { createFileName } from '../system/createFileName';
import type { TextFile } from '../system/Files';
import type { RecordingStorage } from './RecordingStorage';
import { RECORDING_HEADER } from './RecordingWriter';

interface Dependencies {
  readonly recordingStorage: RecordingStorage;
  readonly notices: Notices;
}

function countRows(text: string): number {
  return text.match(/\n/g)?.length ?? 0;
}

/**
 * The CSV rows of the app's one recording, without the header. They are held in memory and written
 * behind, so that they can still be shared after a storage failure.
 */
export class StoredRecording {
  rowCount = 0;

  private readonly dependencies: Dependencies;
  private readonly queue = new SerialQueue();
  private chunks: string[] = [];
  private loading: Promise<void> | null = null;
  private hasWriteFailed = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeObservable<this, 'setRows'>(this, {
      rowCount: observable,
      appendRows: action,
      setRows: action,
    });
  }

  /** Reads the rows of an earlier launch, once. Never rejects. */
  loadRows(): Promise<void> {
    this.loading ??= this.queue.run(async () => {
      try {
        const text = await this.dependencies.recordingStorage.readText();
        // An interrupted write leaves an incomplete last row.
        this.setRows(text.slice(0, text.lastIndexOf('\n') + 1));
      } catch (cause) {
        this.showError('Could not open the last recording', describeError(cause));
      }
    });
    return this.loading;
  }

  /** `text` consists of complete rows. */
  appendRows(text: string): void {
    if (text === '') return;
    this.chunks.push(text);
    this.rowCount += countRows(text);
    void this.queue.run(() => this.writeRows(text));
  }

  /** Rejects, and keeps the rows, if the storage cannot be cleared. */
  clearRows(): Promise<void> {
    return this.queue.run(async () => {
      await this.dependencies.recordingStorage.clearText();
      this.hasWriteFailed = false;
      this.setRows('');
    });
  }

  /** The file is named after the time of its first row. */
  createFile(): TextFile {
    const rowText = this.chunks.join('');
    const startTime = rowText.slice(0, rowText.indexOf('.'));
    return {
      fileName: createFileName(`scan ${startTime}Z`, 'csv'),
      text: RECORDING_HEADER + rowText,
    };
  }

  private async writeRows(text: string): Promise<void> {
    // After a failed write, a later one would leave a gap or an incomplete row in the middle.
    if (this.hasWriteFailed) return;
    try {
      await this.dependencies.recordingStorage.appendText(text);
    } catch (cause) {
      this.hasWriteFailed = true;
      const detail = `Share it before you close the app. (${describeError(cause)})`;
      this.showError('Could not save the recording', detail);
    }
  }

  private setRows(text: string): void {
    this.chunks = [text];
    this.rowCount = countRows(text);
  }

  private showError(message: string, detail: string): void {
    this.dependencies.notices.showError(new UserError(message, { detail }));
  }
}
