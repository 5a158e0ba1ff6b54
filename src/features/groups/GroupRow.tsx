import Radio from 'lucide-react-native/icons/radio';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { getUuidPrefix } from '../../core/beacon/identity';
import { formatCount } from '../../core/common/text';
import type { BeaconGroup } from '../../core/library/model';
import { Badge, ListRow, Row, Text } from '../../ui';
import { useServices } from '../shell/useServices';

interface Props {
  readonly group: BeaconGroup;
  readonly selected: boolean;
  readonly onPress: () => void;
}

export const GroupRow = observer(function GroupRow({ group, selected, onPress }: Props): ReactNode {
  const { broadcastCommands, library } = useServices();
  const isLive = broadcastCommands.liveBeacon?.groupId === group.id;
  const shortUuid = `${getUuidPrefix(group.proximityUuid)}…${group.proximityUuid.slice(-4)}`;
  const countText = formatCount(library.getBeaconCount(group.id), 'beacon');
  return (
    <ListRow
      title={group.name}
      accessibilityLabel={`${group.name}, ${shortUuid}, ${countText}${isLive ? ', Live' : ''}`}
      selected={selected}
      onPress={onPress}
      badges={isLive && <Badge label="Live" icon={Radio} tone="accent" />}
    >
      <Row wrap gap="md" style={{ rowGap: 2 }}>
        <Text variant="monoCaption" color="textSecondary">
          {shortUuid}
        </Text>
        <Text variant="caption" color="textSecondary">
          {countText}
        </Text>
      </Row>
    </ListRow>
  );
});
