/** Meters from the top left corner of the floor. */
export interface Position {
  readonly x: number;
  readonly y: number;
}

export const FLOOR_WIDTH_M = 7;
export const FLOOR_HEIGHT_M = 5;

const SPACING_M = 2;
const FIRST_POSITION: Position = { x: 2.5, y: 2 };
const FLOOR_CENTER: Position = { x: FLOOR_WIDTH_M / 2, y: FLOOR_HEIGHT_M / 2 };
const WALL_CLEARANCE_M = 0.25;
const NEIGHBOR_ANGLES = [0, 1, 2, 3, 4, 5].map((index) => (index * Math.PI) / 3);

export function getDistanceM(from: Position, to: Position): number {
  return Math.hypot(from.x - to.x, from.y - to.y);
}

export function clampToFloor({ x, y }: Position): Position {
  return {
    x: Math.min(Math.max(x, WALL_CLEARANCE_M), FLOOR_WIDTH_M - WALL_CLEARANCE_M),
    y: Math.min(Math.max(y, WALL_CLEARANCE_M), FLOOR_HEIGHT_M - WALL_CLEARANCE_M),
  };
}

/** Returns a position 2 m from `anchor`: unoccupied if possible, and nearest to the floor's center. */
export function findFreePosition(
  anchor: Position | undefined,
  occupiedPositions: readonly Position[],
): Position {
  const isFree = (candidate: Position): boolean =>
    occupiedPositions.every((position) => getDistanceM(position, candidate) > SPACING_M / 2);
  if (!anchor) return FIRST_POSITION;

  const candidates = NEIGHBOR_ANGLES.map((angle) => ({
    x: anchor.x + SPACING_M * Math.cos(angle),
    y: anchor.y + SPACING_M * Math.sin(angle),
  }))
    .filter((candidate) => getDistanceM(candidate, clampToFloor(candidate)) === 0)
    .sort((left, right) => getDistanceM(left, FLOOR_CENTER) - getDistanceM(right, FLOOR_CENTER));
  return candidates.find(isFree) ?? candidates[0] ?? FIRST_POSITION;
}
