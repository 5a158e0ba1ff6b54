import { action, makeObservable, observable, reaction, runInAction } from 'mobx';

import type { Clock } from '../common/Clock';
import type { Unsubscribe } from '../common/Emitter';
import { formatCount } from '../common/text';
import type { Notices } from '../notices/Notices';
import type { Scanner } from '../scan/Scanner';
import type { Sighting } from '../scan/Sighting';
import { createFileName } from '../system/createFileName';
import type { Files } from '../system/Files';
import { CSV_MIME_TYPE } from './formatCsv';
import { RECORDING_HEADER, RecordingWriter } from './RecordingWriter';

/** About 30 MB of text, which a phone can still pass to the share sheet. */
export const MAX_RECORDED_PACKET_COUNT = 200_000;
const FLUSH_INTERVAL_MS = 250;

interface Dependencies {
  readonly scanner: Scanner;
  readonly clock: Clock;
  readonly files: Files;
  readonly notices: Notices;
}

/** Records the app's scan in memory. A finished recording is kept until it is discarded. */
export class ScanRecorder {
  phase: 'empty' | 'recording' | 'finished' = 'empty';
  /** Updated a few times a second. */
  packetCount = 0;
  /** True from the first recorded packet until the recording is shared or discarded. */
  hasUnsharedData = false;

  private readonly dependencies: Dependencies;
  private readonly writer: RecordingWriter;
  private chunks: string[] = [];
  private receivedCount = 0;
  private startedAt = 0;
  private subscriptions: Unsubscribe[] = [];

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.writer = new RecordingWriter(dependencies.clock);
    makeObservable<this, 'flushRows'>(this, {
      phase: observable,
      packetCount: observable,
      hasUnsharedData: observable,
      startRecording: action,
      stopRecording: action,
      discardRecording: action,
      flushRows: action,
    });
  }

  get isFull(): boolean {
    return this.packetCount >= MAX_RECORDED_PACKET_COUNT;
  }

  /** Records until the scan ends. Does nothing without a scan, or while a recording is held. */
  startRecording(): void {
    const { scanner, clock } = this.dependencies;
    if (this.phase !== 'empty' || !scanner.isScanning) return;
    this.phase = 'recording';
    this.startedAt = clock.getEpochMs();
    this.subscriptions = [
      scanner.onSighting((sighting) => this.addSighting(sighting)),
      clock.setInterval(() => this.flushRows(), FLUSH_INTERVAL_MS),
      reaction(
        // A change of targets restarts the scan, but does not end the recording.
        () => scanner.isScanning || scanner.isRequested,
        () => this.stopRecording(),
      ),
    ];
  }

  stopRecording(): void {
    if (this.phase !== 'recording') return;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.flushRows();
    this.phase = this.packetCount > 0 ? 'finished' : 'empty';
    if (this.phase === 'empty') {
      this.dependencies.notices.showInfo('Nothing was recorded', 'No iBeacon packet arrived.');
    }
  }

  discardRecording(): void {
    this.stopRecording();
    this.phase = 'empty';
    this.hasUnsharedData = false;
    this.chunks = [];
    this.receivedCount = 0;
    this.packetCount = 0;
  }

  async shareRecording(): Promise<void> {
    const timestamp = new Date(this.startedAt).toISOString().replace(/\.\d+/, '');
    const file = {
      fileName: createFileName(`scan ${timestamp}`, 'csv'),
      text: RECORDING_HEADER + this.chunks.join(''),
    };
    await this.dependencies.files.shareTextFile(file, CSV_MIME_TYPE);
    runInAction(() => (this.hasUnsharedData = false));
  }

  private addSighting(sighting: Sighting): void {
    this.writer.addSighting(sighting);
    if (++this.receivedCount < MAX_RECORDED_PACKET_COUNT) return;
    this.stopRecording();
    this.dependencies.notices.showInfo(
      'The recording is full',
      `Its ${formatCount(this.packetCount, 'packet')} are ready to share.`,
    );
  }

  private flushRows(): void {
    if (this.receivedCount === this.packetCount) return;
    this.chunks.push(this.writer.takeText());
    this.hasUnsharedData = true;
    this.packetCount = this.receivedCount;
  }
}
