import { action, computed, makeObservable, observable, reaction } from 'mobx';

import type { Unsubscribe } from '../common/Emitter';
import { formatCount } from '../common/text';
import type { CoreServices } from '../createCoreServices';
import type { Scanner } from '../scan/Scanner';
import type { Sighting } from '../scan/Sighting';
import { CSV_MIME_TYPE } from './formatCsv';
import { RecordingWriter } from './RecordingWriter';
import { StoredRecording } from './StoredRecording';

/** About 30 MB of text, which a phone can still pass to the share sheet. */
export const MAX_RECORDED_PACKET_COUNT = 200_000;
const FLUSH_INTERVAL_MS = 250;

type ServiceName = 'clock' | 'files' | 'lifecycle' | 'notices' | 'recordingStorage';

interface Dependencies extends Pick<CoreServices, ServiceName> {
  readonly scanner: Scanner;
}

/** Records the app's scan. The recording is kept, also across launches, until it is discarded. */
export class ScanRecorder {
  private readonly dependencies: Dependencies;
  private readonly writer: RecordingWriter;
  private readonly recording: StoredRecording;
  private isRecording = false;
  private receivedCount = 0;
  private subscriptions: Unsubscribe[] = [];

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.writer = new RecordingWriter(dependencies.clock);
    this.recording = new StoredRecording(dependencies);
    makeObservable<this, 'isRecording' | 'subscribeToScan'>(this, {
      isRecording: observable,
      phase: computed,
      subscribeToScan: action,
      stopRecording: action,
    });
  }

  get phase(): 'empty' | 'recording' | 'finished' {
    if (this.isRecording) return 'recording';
    return this.packetCount > 0 ? 'finished' : 'empty';
  }

  /** Updated a few times a second. */
  get packetCount(): number {
    return this.recording.rowCount;
  }

  get isFull(): boolean {
    return this.packetCount >= MAX_RECORDED_PACKET_COUNT;
  }

  /** Restores the recording of an earlier launch. It can be large, so startup does not call this. */
  loadRecording(): Promise<void> {
    return this.recording.loadRows();
  }

  /** Records until the scan ends. Does nothing without a scan, or while a recording is held. */
  async startRecording(): Promise<void> {
    await this.loadRecording();
    // The storage can still hold text that is unreadable, or less than one row.
    if (this.phase === 'empty') await this.recording.clearRows();
    if (this.phase === 'empty' && this.dependencies.scanner.isScanning) this.subscribeToScan();
  }

  stopRecording(): void {
    if (!this.isRecording) return;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.flushRows();
    this.isRecording = false;
    if (this.packetCount === 0) {
      this.dependencies.notices.showInfo('Nothing was recorded', 'No iBeacon packet arrived.');
    }
  }

  discardRecording(): Promise<void> {
    this.stopRecording();
    return this.recording.clearRows();
  }

  shareRecording(): Promise<void> {
    return this.dependencies.files.shareTextFile(this.recording.createFile(), CSV_MIME_TYPE);
  }

  private subscribeToScan(): void {
    const { scanner, clock, lifecycle } = this.dependencies;
    this.isRecording = true;
    this.receivedCount = 0;
    this.subscriptions = [
      scanner.onSighting((sighting) => this.addSighting(sighting)),
      clock.setInterval(() => this.flushRows(), FLUSH_INTERVAL_MS),
      // Timers do not fire on a phone while the app is in the background.
      lifecycle.onForegroundChange(() => this.flushRows()),
      reaction(
        // A change of targets restarts the scan, but does not end the recording.
        () => scanner.isScanning || scanner.isRequested,
        () => this.stopRecording(),
      ),
    ];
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
    this.recording.appendRows(this.writer.takeText());
  }
}
