import { SyncError } from '../../src/core/sync/SyncClient';

export interface Cursor {
  readonly epoch: string;
  readonly version: number;
}

const CURSOR_PATTERN = /^([\w-]{1,64})\.(\d{1,15})$/;

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, version] = CURSOR_PATTERN.exec(text) ?? [];
  if (!epoch) throw new SyncError('invalid-request', 'cursor is not a value that a pull returned');
  return { epoch, version: Number(version) };
}
