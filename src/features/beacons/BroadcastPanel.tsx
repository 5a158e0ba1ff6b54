import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { BeaconConfig } from '../../core/library/model';
import { Panel, SwitchRow } from '../../ui';
import { useBroadcastSwitch } from './useBroadcastSwitch';

const STATE_DESCRIPTIONS = {
  off: 'Turn it on to calibrate the power live',
  starting: 'Starting…',
  live: 'Live',
  stopping: 'Stopping…',
};

interface Props {
  readonly beacon: BeaconConfig;
  /** Set while the form has unsaved changes, so that the air never differs from the form. */
  readonly onSaveAndStart: (() => void) | undefined;
}

export const BroadcastPanel = observer(function BroadcastPanel({
  beacon,
  onSaveAndStart,
}: Props): ReactNode {
  const { state, isOn, setIsOn } = useBroadcastSwitch(beacon.id);
  const saveAndStart = isOn ? undefined : onSaveAndStart;
  return (
    <Panel>
      <SwitchRow
        label="Broadcast"
        accessibilityLabel={`Broadcast ${beacon.label}`}
        description={saveAndStart ? 'Turning it on saves your changes' : STATE_DESCRIPTIONS[state]}
        value={isOn}
        onValueChange={saveAndStart ?? setIsOn}
      />
    </Panel>
  );
});
