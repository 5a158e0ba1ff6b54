import { MAX_NAME_LENGTH } from '../beacon/fields';
import { truncateText } from '../common/text';
import type { GroupInput } from '../library/model';

const IMPORTED_SUFFIX = ' (imported)';

function appendImportedSuffix(name: string): string {
  if (name.endsWith(IMPORTED_SUFFIX.trim())) return name;
  const baseName = truncateText(name, MAX_NAME_LENGTH - IMPORTED_SUFFIX.length).trimEnd();
  return (baseName + IMPORTED_SUFFIX).trimStart();
}

/** Marks each imported group whose UUID an existing group, or an earlier imported one, has. */
export function renameDuplicateGroups<Group extends GroupInput>(
  importedGroups: readonly Group[],
  existingGroups: readonly GroupInput[],
): Group[] {
  const usedUuids = new Set(existingGroups.map((group) => group.proximityUuid));
  return importedGroups.map((group) => {
    const isDuplicate = usedUuids.has(group.proximityUuid);
    usedUuids.add(group.proximityUuid);
    return isDuplicate ? { ...group, name: appendImportedSuffix(group.name) } : group;
  });
}
