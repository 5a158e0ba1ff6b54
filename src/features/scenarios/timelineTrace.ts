import type { Timeline } from '../../core/scenario/Timeline';

export const TRACE_HEIGHT = 72;
const BASELINE_Y = TRACE_HEIGHT - 2;
const NEAREST_Y = 6;
const FARTHEST_Y = 52;
const MIN_OUTLINED_WIDTH = 6;

export interface Trace {
  /** SVG path data. */
  readonly path: string;
  /** Null if every step is silence. */
  readonly powerRange: { readonly min: number; readonly max: number } | null;
}

/** Draws each step as a block on the baseline. A lower measured power appears nearer, so is taller. */
export function createTrace({ steps, roundDurationMs }: Timeline, width: number): Trace {
  const powers = steps.flatMap(({ step: { beacon, rampTo } }) =>
    beacon ? [beacon.measuredPower, rampTo ?? beacon.measuredPower] : [],
  );
  const min = Math.min(...powers);
  const max = Math.max(...powers);
  // Inset by half the stroke, which would otherwise be clipped.
  const getX = (timeMs: number): string =>
    (1 + (timeMs / roundDurationMs) * (width - 2)).toFixed(1);
  const getY = (power: number): string => {
    const fraction = min === max ? 0.4 : (power - min) / (max - min);
    return (NEAREST_Y + fraction * (FARTHEST_Y - NEAREST_Y)).toFixed(1);
  };

  const commands = steps.map(({ step: { beacon, rampTo }, startMs, endMs }) => {
    if (!beacon) return `V${BASELINE_Y}H${getX(endMs)}`;
    const top = `V${getY(beacon.measuredPower)}L${getX(endMs)} ${getY(rampTo ?? beacon.measuredPower)}`;
    // The edges of narrow steps would merge into a solid area.
    const hasEdge = ((endMs - startMs) / roundDurationMs) * width >= MIN_OUTLINED_WIDTH;
    return hasEdge ? `${top}V${BASELINE_Y}` : top;
  });
  return {
    path: `M${getX(0)} ${BASELINE_Y}${commands.join('')}V${BASELINE_Y}`,
    powerRange: powers.length > 0 ? { min, max } : null,
  };
}
