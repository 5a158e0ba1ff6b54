import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { BeaconIdentity } from '../../../core/beacon/identity';
import { UserError } from '../../../core/common/errors';
import { formatDbm } from '../../../core/common/text';
import type { BeaconConfig } from '../../../core/library/model';
import type { CalibrationResult } from '../../../core/scan/Calibration';
import { Banner, Button, Column, Text } from '../../../ui';
import { useCommand } from '../../shell/useCommand';
import { useServices } from '../../shell/useServices';

/** Twice the typical spread of a fixed beacon indoors. */
const HIGH_SPREAD_DB = 6;

interface Props {
  readonly beacon: BeaconIdentity;
  readonly result: CalibrationResult;
}

export const ResultActions = observer(function ResultActions({ beacon, result }: Props): ReactNode {
  const { savedBeacons, library, libraryEditor, notices } = useServices();
  const runCommand = useCommand();
  const { measuredPower } = result;
  const matches = savedBeacons.findMatches(beacon);

  async function applyValue({ id, label }: BeaconConfig): Promise<void> {
    await libraryEditor.updateBeacon(id, { measuredPower });
    notices.showInfo(`${label} now has a measured power of ${formatDbm(measuredPower)}`);
  }

  async function copyValue(): Promise<void> {
    if (!(await setStringAsync(String(measuredPower)))) throw new UserError('Could not copy');
    notices.showInfo(`Copied ${formatDbm(measuredPower)}`);
  }

  function getMatchName({ label, groupId }: BeaconConfig): string {
    return matches.length > 1 ? `${label} in ${library.getGroup(groupId)?.name}` : label;
  }

  return (
    <Column gap="md">
      {result.isClamped && (
        <Banner
          tone="warning"
          title="The signal was outside the usual range"
          detail="This is the nearest value that a beacon takes. Check that the distance was 1 m."
        />
      )}
      {result.spreadDb > HIGH_SPREAD_DB && (
        <Banner
          tone="warning"
          title="The signal varied a lot"
          detail="For a more reliable value, measure again away from walls, metal and moving people."
        />
      )}
      {matches.map((match) => (
        <Button
          key={match.id}
          label={`Apply to ${getMatchName(match)}`}
          icon={Check}
          variant="primary"
          onPress={() => runCommand(() => applyValue(match))}
        />
      ))}
      <Button
        label="Copy value"
        icon={Copy}
        variant={matches.length > 0 ? 'secondary' : 'primary'}
        onPress={() => runCommand(copyValue)}
      />
      <Text variant="caption" color="textSecondary">
        Distances change once the broadcasting device sends this value. Enter it there, or let sync
        carry a saved beacon over.
      </Text>
    </Column>
  );
});
