import type { CSSProperties, ReactNode } from 'react';

import { Text, useColors } from '../../src/ui';
import { FLOOR_HEIGHT_M, FLOOR_WIDTH_M, getDistanceM } from '../air/floor';
import type { FloorStation } from './floorStations';

const MARKER_CLEARANCE = 22;
/** Nearer than this to the top or bottom wall, a label has no room on that side. */
const WALL_MARGIN_M = 0.9;

interface Props {
  readonly station: FloorStation;
  readonly stations: readonly FloorStation[];
  readonly selected: FloorStation;
}

/** A label faces away from the nearest other station, so that close labels do not overlap. */
function isLabelAbove(
  { name, position }: FloorStation,
  stations: readonly FloorStation[],
): boolean {
  if (position.y < WALL_MARGIN_M) return false;
  if (position.y > FLOOR_HEIGHT_M - WALL_MARGIN_M) return true;
  const [nearest = position] = stations
    .filter((other) => other.name !== name)
    .map((other) => other.position)
    .sort((left, right) => getDistanceM(left, position) - getDistanceM(right, position));
  return position.y === nearest.y ? position.x > nearest.x : position.y < nearest.y;
}

/** What a station transmits, and its distance from the selected one. */
export function StationLabel({ station, stations, selected }: Props): ReactNode {
  const colors = useColors();
  const { position, signalLabel } = station;
  const leftPercent = (100 * position.x) / FLOOR_WIDTH_M;
  const offsetY = isLabelAbove(station, stations)
    ? `calc(-100% - ${MARKER_CLEARANCE}px)`
    : `${MARKER_CLEARANCE}px`;
  const style: CSSProperties = {
    position: 'absolute',
    left: `${leftPercent}%`,
    top: `${(100 * position.y) / FLOOR_HEIGHT_M}%`,
    // Shifting by the same percentage of its own width keeps the label inside both side walls.
    transform: `translate(${-leftPercent}%, ${offsetY})`,
    display: 'flex',
    gap: 6,
    width: 'max-content',
    padding: '0 4px',
    borderRadius: 3,
    backgroundColor: colors.background,
    pointerEvents: 'none',
    userSelect: 'none',
  };
  return (
    <div aria-hidden style={style}>
      {signalLabel !== null && (
        <Text variant="monoCaption" color="accent">
          {signalLabel}
        </Text>
      )}
      {station !== selected && (
        <Text variant="monoCaption">{getDistanceM(position, selected.position).toFixed(2)} m</Text>
      )}
    </div>
  );
}
