import type { MouseEventHandler, ReactNode } from 'react';

import { FAR_THRESHOLD_M, NEAR_THRESHOLD_M } from '../../src/core/beacon/distance';
import { useColors } from '../../src/ui';
import { FLOOR_HEIGHT_M, FLOOR_WIDTH_M, type Position } from '../air/floor';
import type { FloorStation } from './floorStations';

/** About one pixel. The drawing's unit is the meter. */
const LINE_WIDTH_M = 0.016;

function createGridPath(spacingM: number): string {
  const segments: string[] = [];
  for (let x = spacingM; x < FLOOR_WIDTH_M; x += spacingM)
    segments.push(`M${x} 0V${FLOOR_HEIGHT_M}`);
  for (let y = spacingM; y < FLOOR_HEIGHT_M; y += spacingM)
    segments.push(`M0 ${y}H${FLOOR_WIDTH_M}`);
  return segments.join('');
}

/** Returns one arc to the left of the origin and one to its right. */
function createArcPairPath(radiusM: number): string {
  const [x, y] = [0.8 * radiusM, 0.6 * radiusM];
  const arc = `A${radiusM} ${radiusM} 0 0 1`;
  return `M${x} ${-y}${arc} ${x} ${y}M${-x} ${y}${arc} ${-x} ${-y}`;
}

const SIGNAL_PATH = createArcPairPath(0.31) + createArcPairPath(0.41);
const MAJOR_GRID_PATH = createGridPath(1);
const MINOR_GRID_PATH = createGridPath(0.25);

interface Props {
  readonly stations: readonly FloorStation[];
  /** The center of the range rings. Absent on an empty floor. */
  readonly center: Position | undefined;
  readonly onClick: MouseEventHandler;
}

export function FloorDrawing({ stations, center, onClick }: Props): ReactNode {
  const colors = useColors();
  const broadcasters = stations.filter(
    ({ initial, signalLabel }) => initial !== null && signalLabel,
  );
  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${FLOOR_WIDTH_M} ${FLOOR_HEIGHT_M}`}
      fill="none"
      strokeWidth={LINE_WIDTH_M}
      onClick={onClick}
      style={{ display: 'block', cursor: 'crosshair' }}
    >
      <path d={MINOR_GRID_PATH} stroke={colors.hairline} strokeOpacity={0.3} />
      <path d={MAJOR_GRID_PATH} stroke={colors.hairline} />
      {center && (
        <g stroke={colors.accent} fill={colors.accent}>
          <circle
            cx={center.x}
            cy={center.y}
            r={FAR_THRESHOLD_M}
            fillOpacity={0.05}
            strokeOpacity={0.55}
          />
          <circle
            cx={center.x}
            cy={center.y}
            r={NEAR_THRESHOLD_M}
            fillOpacity={0.12}
            strokeOpacity={0.8}
          />
          <path
            d={stations
              .map(({ position }) => `M${center.x} ${center.y}L${position.x} ${position.y}`)
              .join('')}
            stroke={colors.textSecondary}
            strokeDasharray="0.04 0.06"
          />
        </g>
      )}
      {broadcasters.map(({ name, position }) => (
        <path
          key={name}
          d={SIGNAL_PATH}
          transform={`translate(${position.x} ${position.y})`}
          stroke={colors.accent}
          strokeWidth={2 * LINE_WIDTH_M}
          strokeLinecap="round"
        />
      ))}
    </svg>
  );
}
