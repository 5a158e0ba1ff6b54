import type { CSSProperties, ReactNode } from 'react';

import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { SliderTrackProps } from './SliderTrackProps';

/** The browser's own range input, since the community slider has no keyboard support on the web. */
export function SliderTrack(props: SliderTrackProps): ReactNode {
  const { label, value, valueText, min, max, step, onValueChange } = props;
  const colors = useColors();
  const style = {
    height: MIN_TARGET_SIZE,
    outlineColor: colors.text,
    '--fill-color': colors.accent,
    '--track-color': colors.outline,
    '--fill-width': `${(100 * (value - min)) / (max - min)}%`,
  } as CSSProperties;
  return (
    <input
      type="range"
      className="slider-track"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      min={min}
      max={max}
      step={step}
      onChange={(event) => onValueChange(event.target.valueAsNumber)}
      style={style}
    />
  );
}
