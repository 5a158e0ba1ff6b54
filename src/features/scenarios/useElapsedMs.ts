import { useEffect, useReducer } from 'react';

import type { Playback } from '../../core/scenario/Playback';
import { useServices } from '../shell/useServices';

const REFRESH_INTERVAL_MS = 250;

/** Returns the playback time, and renders the caller again while the clock runs. */
export function useElapsedMs(playback: Playback | null): number {
  const { clock, scenarioPlayer } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isPlaying = playback?.pause === null;
  useEffect(
    () => (isPlaying ? clock.setInterval(requestRender, REFRESH_INTERVAL_MS) : undefined),
    [clock, isPlaying],
  );
  return playback ? scenarioPlayer.getElapsedMs() : 0;
}
