import { PROXIMITIES, type Proximity } from '../beacon/distance';
import { formatPair } from '../beacon/identity';
import { compareCodeUnits } from '../common/text';
import { FORMAT_NAMES } from '../frames/Frame';
import { describeOtherFrame } from './describeReading';
import type { SavedBeacons } from './SavedBeacons';
import type { ListedBeacon, ScanSession } from './ScanSession';

export type SortOrder = 'identity' | 'label' | 'signal' | 'newest';
export type SectionName = Proximity | 'other';

interface RowPosition {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export type DashboardItem =
  | { readonly kind: 'heading'; readonly key: SectionName; readonly rowCount: number }
  | (RowPosition & { readonly kind: 'beacon'; readonly key: string; readonly beacon: ListedBeacon })
  | (RowPosition & { readonly kind: 'other'; readonly key: string });

interface Query {
  readonly session: ScanSession;
  readonly savedBeacons: SavedBeacons;
  readonly searchText: string;
  readonly sortOrder: SortOrder;
}

/** A shorter number is a major or a minor: it would match nearly every UUID by chance. */
const SHORT_NUMBER = /^\d{1,5}$/;
const MIN_UUID_FRAGMENT_LENGTH = 4;

function matchesUuid(uuid: string, term: string): boolean {
  const digits = uuid.replaceAll('-', '').toLowerCase();
  const fragment = term.replace(/[{}-]/g, '');
  if (fragment.length < MIN_UUID_FRAGMENT_LENGTH) return false;
  return SHORT_NUMBER.test(fragment) ? digits.startsWith(fragment) : digits.includes(fragment);
}

function matchesBeacon(beacon: ListedBeacon, terms: string[], { savedBeacons }: Query): boolean {
  const text = `${formatPair(beacon)} ${savedBeacons.findLabel(beacon) ?? ''}`.toLowerCase();
  return terms.every((term) => text.includes(term) || matchesUuid(beacon.uuid, term));
}

function matchesOtherReading(key: string, terms: string[], { session }: Query): boolean {
  const frame = session.getOtherReading(key)?.frame;
  if (!frame) return false;
  const text = [FORMAT_NAMES[frame.type], ...describeOtherFrame(frame)].join(' ').toLowerCase();
  return terms.every((term) => text.includes(term));
}

/** Returns what to sort by, ascending: a number, then a text. */
function getSortKey(beacon: ListedBeacon, query: Query): [number, string] {
  if (query.sortOrder === 'newest') return [-beacon.listedAtMs, ''];
  if (query.sortOrder === 'label') {
    const label = query.savedBeacons.findLabel(beacon);
    return label === undefined ? [1, ''] : [0, label.toLowerCase()];
  }
  const reading = query.session.getReading(beacon);
  if (!reading || reading.stale || reading.basis === 'no-signal') return [Number.MAX_VALUE, ''];
  return [-(reading.smoothedRssi ?? reading.rssi), ''];
}

function sortBeacons(beacons: readonly ListedBeacon[], query: Query): readonly ListedBeacon[] {
  if (query.sortOrder === 'identity') return beacons;
  return beacons
    .map((beacon, index) => ({ beacon, index, sortKey: getSortKey(beacon, query) }))
    .sort(
      (left, right) =>
        left.sortKey[0] - right.sortKey[0] ||
        compareCodeUnits(left.sortKey[1], right.sortKey[1]) ||
        left.index - right.index,
    )
    .map(({ beacon }) => beacon);
}

/** Flattens a scan into headings and rows. Returns nothing if no row matches. */
export function listDashboardItems(query: Query): DashboardItem[] {
  const { sections, otherKeys } = query.session;
  const terms = query.searchText.toLowerCase().split(/\s+/).filter(Boolean);
  const isFiltered = terms.length > 0;
  const items: DashboardItem[] = [];

  for (const proximity of PROXIMITIES) {
    const beacons = sections[proximity].filter(
      (beacon) => !isFiltered || matchesBeacon(beacon, terms, query),
    );
    items.push({ kind: 'heading', key: proximity, rowCount: beacons.length });
    sortBeacons(beacons, query).forEach((beacon, index) => {
      const isLast = index === beacons.length - 1;
      items.push({ kind: 'beacon', key: beacon.key, beacon, isFirst: index === 0, isLast });
    });
  }

  // Four empty sections would only push the explanation out of view.
  if (items.length === PROXIMITIES.length) items.length = 0;

  const keys = otherKeys.filter((key) => !isFiltered || matchesOtherReading(key, terms, query));
  if (keys.length > 0) items.push({ kind: 'heading', key: 'other', rowCount: keys.length });
  keys.forEach((key, index) => {
    items.push({ kind: 'other', key, isFirst: index === 0, isLast: index === keys.length - 1 });
  });

  return items;
}
