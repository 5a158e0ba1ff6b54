export interface Random {
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  /** Returns a number in [0, 1). */
  getFraction(): number;
}
