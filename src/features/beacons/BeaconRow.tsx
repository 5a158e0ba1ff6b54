import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatPair } from '../../core/beacon/identity';
import { formatDbm } from '../../core/common/text';
import type { BeaconConfig } from '../../core/library/model';
import { Badge, ListRow, Row, Switch, Text } from '../../ui';
import { useBroadcastSwitch } from './useBroadcastSwitch';

const STATE_BADGES = {
  off: null,
  starting: { label: 'Starting', icon: Hourglass, tone: 'neutral' },
  live: { label: 'Live', icon: Radio, tone: 'accent' },
  stopping: { label: 'Stopping', icon: Hourglass, tone: 'neutral' },
} as const;

const DUPLICATE_BADGE = { label: 'Duplicate pair', icon: TriangleAlert, tone: 'warning' } as const;

interface Props {
  readonly beacon: BeaconConfig;
  readonly isDuplicate: boolean;
}

export const BeaconRow = observer(function BeaconRow({ beacon, isDuplicate }: Props): ReactNode {
  const { state, isOn, setIsOn } = useBroadcastSwitch(beacon.id);
  const badges = [STATE_BADGES[state], isDuplicate ? DUPLICATE_BADGE : null].filter(
    (badge) => badge !== null,
  );
  const values = [formatPair(beacon), formatDbm(beacon.measuredPower)];
  return (
    <ListRow
      title={beacon.label}
      badges={badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
      accessibilityLabel={[beacon.label, ...badges.map(({ label }) => label), ...values].join(', ')}
      onPress={() => router.navigate(`/beacons/${beacon.groupId}/${beacon.id}`)}
      control={
        <Switch
          label={`Broadcast ${beacon.label}`}
          caption="Broadcast"
          value={isOn}
          onValueChange={setIsOn}
        />
      }
    >
      <Row wrap gap="md" style={{ rowGap: 0 }}>
        {values.map((value) => (
          <Text key={value} variant="monoCaption" color="textSecondary">
            {value}
          </Text>
        ))}
      </Row>
    </ListRow>
  );
});
