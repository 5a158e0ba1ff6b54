import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { getUuidPrefix } from '../../core/beacon/identity';
import { MAX_REGION_COUNT, type MonitoredRegion } from '../../core/library/model';
import { describeMajorMinor } from '../../core/monitoring/regionFilter';
import type { RegionStatus } from '../../core/monitoring/RegionMonitor';
import { Badge, Column, ListRow, Row, SPACE, Switch, Text, useIsCompact } from '../../ui';
import { formatDateTime } from '../log/formatTime';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { useMonitoring } from './useMonitoring';

const STATE_BADGES = {
  inside: { label: 'Inside', icon: CircleDot, tone: 'accent' },
  outside: { label: 'Outside', icon: CircleDashed, tone: 'neutral' },
  unknown: { label: 'Unknown', icon: CircleQuestionMark, tone: 'neutral' },
  unmonitored: { label: 'Not monitored', icon: CircleSlash, tone: 'warning' },
} as const;

const NOTIFICATION_SWITCHES = [
  { field: 'notifyEntry', caption: 'Entry' },
  { field: 'notifyExit', caption: 'Exit' },
] as const;

function describeStatus(status: RegionStatus | null): string {
  if (!status) return `This device already monitors ${MAX_REGION_COUNT} regions.`;
  if (status.lastEventAt === null) return 'No events yet';
  return `Last event ${formatDateTime(status.lastEventAt)}`;
}

interface Props {
  readonly region: MonitoredRegion;
  readonly selected: boolean;
  readonly onPress: () => void;
}

export const RegionRow = observer(function RegionRow({ region, selected, onPress }: Props) {
  const { library } = useServices();
  const monitoring = useMonitoring();
  const runCommand = useCommand();
  const isCompact = useIsCompact();
  const status = monitoring.getStatus(region.id);
  const badge = STATE_BADGES[status?.state ?? 'unmonitored'];
  const uuidPrefix = getUuidPrefix(region.proximityUuid);
  const group = library.groups.find(({ proximityUuid }) => proximityUuid === region.proximityUuid);
  const title = group?.name ?? `Region ${uuidPrefix}`;
  const regionName = `${title}, ${describeMajorMinor(region)}`;

  return (
    <View>
      <ListRow
        title={title}
        accessibilityLabel={`${regionName}, ${badge.label}`}
        selected={selected}
        onPress={onPress}
      >
        <Text variant="monoCaption" color="textSecondary">
          {uuidPrefix} · {describeMajorMinor(region)}
        </Text>
      </ListRow>
      <Row wrap={isCompact} align="flex-start" style={styles.details}>
        <Column
          gap="xs"
          align="flex-start"
          fill={!isCompact}
          style={[styles.status, isCompact && styles.fullWidth]}
        >
          <Badge {...badge} />
          <Text variant="caption" color="textSecondary">
            {describeStatus(status)}
          </Text>
          {status?.state === 'inside' && (
            <Text variant="caption" color="textSecondary">
              Exit takes {monitoring.exitDelaySeconds} s or more of silence
            </Text>
          )}
        </Column>
        <Row gap="none">
          {NOTIFICATION_SWITCHES.map(({ field, caption }) => (
            <Switch
              key={field}
              caption={caption}
              label={`${caption} notification for ${regionName}`}
              value={region[field]}
              onValueChange={(isEnabled) =>
                runCommand(() => monitoring.setNotification(region.id, field, isEnabled))
              }
            />
          ))}
        </Row>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  details: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingBottom: SPACE.md },
  status: { paddingTop: SPACE.sm },
  fullWidth: { width: '100%' },
});
