// Maps a generated integer to a row, for randomized tests.

const MISSING_ID = 'missing';

export function pickItem<Item>(items: readonly Item[], value: number) {
  return items[value % items.length];
}

export function pickGroupId({ library }, value: number) {
  return pickItem(library.groups, value)?.id ?? MISSING_ID;
}

export function pickBeaconId({ library }, value: number) {
  const beacons = library.groups.flatMap(({ id }) => library.getBeacons(id));
  return pickItem(beacons, value)?.id ?? MISSING_ID;
}

export function pickRegionId({ library }, value: number) {
  return pickItem(library.regions, value)?.id ?? MISSING_ID;
}
