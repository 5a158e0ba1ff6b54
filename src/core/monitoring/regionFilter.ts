import { compareCodeUnits } from '../common/text';
import type { RegionSpec } from './RegionMonitor';

type RegionFilter = Pick<RegionSpec, 'proximityUuid' | 'major' | 'minor'>;

const WILDCARD_SORT_KEY = -1;

/** Orders by UUID, major and minor, with a wildcard before 0. Returns 0 for equal filters. */
export function compareFilters(left: RegionFilter, right: RegionFilter): number {
  return (
    compareCodeUnits(left.proximityUuid, right.proximityUuid) ||
    (left.major ?? WILDCARD_SORT_KEY) - (right.major ?? WILDCARD_SORT_KEY) ||
    (left.minor ?? WILDCARD_SORT_KEY) - (right.minor ?? WILDCARD_SORT_KEY)
  );
}

export function describeMajorMinor({ major, minor }: RegionFilter): string {
  if (major === null) return 'any major and minor';
  return `major ${major} · ${minor === null ? 'any minor' : `minor ${minor}`}`;
}
