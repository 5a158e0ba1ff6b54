import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Slider, SPACE } from '../../ui';
import { createThrottledWriter } from '../shell/createThrottledWriter';
import { useServices } from '../shell/useServices';

const WRITE_INTERVAL_MS = 100;

interface Props {
  readonly name: 'staleSeconds' | 'pathLossN';
  readonly label: string;
  readonly hint: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly formatValue: (value: number) => string;
}

export const SettingSlider = observer(function SettingSlider({
  name,
  formatValue,
  ...sliderProps
}: Props): ReactNode {
  const { clock, notices, settings } = useServices();
  // Shown until its write settles. After a failed write the slider returns to the stored value.
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  const storeValue = useMemo(
    () =>
      createThrottledWriter({
        clock,
        intervalMs: WRITE_INTERVAL_MS,
        writeValue: (value: number) =>
          settings
            .update((current) => ({ ...current, [name]: value }))
            .finally(() => setPendingValue((pending) => (pending === value ? null : pending))),
        onError: (error) => notices.showError(error),
      }),
    [clock, name, notices, settings],
  );
  const value = pendingValue ?? settings.value[name];

  return (
    <View style={{ padding: SPACE.lg, paddingTop: SPACE.md }}>
      <Slider
        {...sliderProps}
        value={value}
        valueText={formatValue(value)}
        onValueChange={(nextValue) => {
          setPendingValue(nextValue);
          storeValue(nextValue);
        }}
      />
    </View>
  );
});
