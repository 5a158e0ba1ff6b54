import type { AddressState, NewSession, User, VersionedRow } from '../../server/Store';

export interface MemoryAccount {
  user: User;
  /** By row key, in version order. */
  readonly rows: Map<string, VersionedRow>;
}

/** The whole content of the in-memory store. */
export class MemoryTables {
  accountsByUserId = new Map<string, MemoryAccount>();
  readonly sessionsByTokenHash = new Map<string, NewSession & { userId: string }>();
  readonly addressesByEmail = new Map<string, { state: AddressState; expiresAt: number }>();
}
