import type { Library } from '../library/Library';
import type { PhoneState } from './messages';

/** With the longest names, this many groups take about half of WatchConnectivity's 65,536 bytes. */
const MAX_WATCH_GROUP_COUNT = 100;

/** Returns the first groups of the library. The live group is always among them. */
export function listWatchGroups(
  library: Library,
  liveGroupId: string | undefined,
): PhoneState['groups'] {
  const groups = library.groups.slice(0, MAX_WATCH_GROUP_COUNT);
  const liveGroup = liveGroupId && library.getGroup(liveGroupId);
  if (liveGroup && !groups.includes(liveGroup)) groups.unshift(liveGroup);
  return groups.map(({ id, name }) => ({
    id,
    live: id === liveGroupId,
    name,
    beaconCount: library.getBeaconCount(id),
  }));
}
