import { useMemo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import {
  DEFAULT_MEASURED_POWER,
  MAX_MEASURED_POWER,
  MIN_MEASURED_POWER,
} from '../../core/beacon/fields';
import { POWER_UPDATE_INTERVAL_MS } from '../../core/broadcast/Broadcaster';
import { formatDbm } from '../../core/common/text';
import type { BeaconConfig, BeaconInput } from '../../core/library/model';
import { Panel, Slider, TextField } from '../../ui';
import { AppearAtButton } from '../scenarios/AppearAtButton';
import { createThrottledWriter } from '../shell/createThrottledWriter';
import { useServices } from '../shell/useServices';
import { beaconFormSchema, type BeaconFormValues } from './beaconForm';

interface Props {
  readonly control: Control<BeaconFormValues, unknown, BeaconInput>;
  readonly beacon: BeaconConfig | undefined;
  readonly isOnAir: boolean;
  readonly onSubmit: () => void;
}

function parsePower(text: string): number | undefined {
  return beaconFormSchema.shape.measuredPower.safeParse(text).data;
}

/** The air follows the stored beacon, so storing the power is what applies it. */
function useStorePower(beaconId: string | undefined): (measuredPower: number) => void {
  const { clock, libraryEditor, notices } = useServices();
  return useMemo(
    () =>
      createThrottledWriter({
        clock,
        intervalMs: POWER_UPDATE_INTERVAL_MS,
        writeValue: async (measuredPower: number) => {
          if (beaconId) await libraryEditor.updateBeacon(beaconId, { measuredPower });
        },
        onError: (error) => notices.showError(error),
      }),
    [beaconId, clock, libraryEditor, notices],
  );
}

export function MeasuredPowerField({ control, beacon, isOnAir, onSubmit }: Props): ReactNode {
  const {
    field: { ref, value: powerText, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'measuredPower' });
  const storePower = useStorePower(beacon?.id);
  const power = parsePower(powerText) ?? beacon?.measuredPower ?? DEFAULT_MEASURED_POWER;

  function changePowerText(text: string): void {
    onChange(text);
    const nextPower = parsePower(text);
    if (isOnAir && nextPower !== undefined) storePower(nextPower);
  }

  return (
    <Panel padded>
      <Slider
        label="Measured power at 1 m"
        hint="It changes the distance that a receiver estimates, not the range of the signal."
        value={power}
        valueText={formatDbm(power)}
        min={MIN_MEASURED_POWER}
        max={MAX_MEASURED_POWER}
        step={1}
        onValueChange={(value) => changePowerText(`${value}`)}
      />
      <TextField
        ref={ref}
        label="Measured power"
        kind="signed"
        suffix="dBm"
        hint={isOnAir ? 'Each change is saved and broadcast at once.' : undefined}
        error={fieldState.error?.message}
        value={powerText}
        onChangeText={changePowerText}
        onBlur={onBlur}
        onSubmit={onSubmit}
      />
      <AppearAtButton onApply={(value) => changePowerText(`${value}`)} />
    </Panel>
  );
}
