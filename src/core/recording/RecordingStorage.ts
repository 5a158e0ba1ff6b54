/** The text of the app's one recording. Outside the databases, so that it never delays an edit. */
export interface RecordingStorage {
  /** Returns "" if nothing is stored. A kill during `appendText` can leave part of that text. */
  readText(): Promise<string>;
  /** Resolves when `text` would survive the end of the process. */
  appendText(text: string): Promise<void>;
  clearText(): Promise<void>;
}
