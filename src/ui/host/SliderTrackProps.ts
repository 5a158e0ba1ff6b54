export interface SliderTrackProps {
  readonly label: string;
  readonly value: number;
  /** The value with its unit, as shown and spoken. */
  readonly valueText: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly onValueChange: (value: number) => void;
}
