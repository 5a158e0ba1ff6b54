import { MAX_REGION_COUNT } from '../library/model';

/**
 * Returns the regions to monitor, in input order. Those in `previousIds` keep their slots, so that
 * a sync never displaces a monitored region. Free slots go to the first of the others.
 */
export function assignSlots<Region extends { readonly id: string }>(
  regions: readonly Region[],
  previousIds: readonly string[],
): Region[] {
  const assignedRegions = new Set(regions.filter(({ id }) => previousIds.includes(id)));
  for (const region of regions) {
    if (assignedRegions.size >= MAX_REGION_COUNT) break;
    assignedRegions.add(region);
  }
  return regions.filter((region) => assignedRegions.has(region));
}
