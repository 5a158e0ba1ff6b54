const NON_ALPHANUMERIC = /[^\p{L}\p{M}\p{N}]+/u;

/** Returns a name that is valid on every file system: ("Lobby / 2F", "json") gives "Lobby-2F.json". */
export function createFileName(title: string, extension: string): string {
  const stem = title.split(NON_ALPHANUMERIC).filter(Boolean).join('-');
  return `${stem || 'untitled'}.${extension}`;
}
