import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { MAX_TARGET_COUNT } from '../../../core/scan/ScanTargets';
import { Checkbox, Panel, Text } from '../../../ui';
import { useServices } from '../../shell/useServices';

const UUID_REQUIREMENT = 'This device hears only beacons whose UUID it is given.';
const EVERYTHING_OPTION = {
  label: 'Everything nearby',
  description: 'Lists every iBeacon in range, whatever its UUID.',
};
const GROUPS_OPTION = {
  label: 'My groups',
  description: `Uses your first ${MAX_TARGET_COUNT} groups. ${UUID_REQUIREMENT}`,
};

interface Props {
  readonly isChosen: boolean;
  readonly onChoose: () => void;
}

/** The option that applies while no UUID is checked. */
export const DefaultTargetOption = observer(function DefaultTargetOption(props: Props): ReactNode {
  const { radio, scanTargets } = useServices();
  if (!scanTargets.isUsableChoice([])) {
    return <Text color="textSecondary">{UUID_REQUIREMENT} Add the UUID of your beacon.</Text>;
  }
  return (
    <Panel>
      <Checkbox
        {...(radio.capabilities.hasRawFrames ? EVERYTHING_OPTION : GROUPS_OPTION)}
        value={props.isChosen}
        onValueChange={props.onChoose}
      />
    </Panel>
  );
});
