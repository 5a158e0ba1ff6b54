import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getUuidPrefix } from '../../core/beacon/identity';
import { MAX_REGION_COUNT, type MonitoredRegion } from '../../core/library/model';
import { describeMajorMinor } from '../../core/monitoring/regionFilter';
import type { RegionStatus } from '../../core/monitoring/RegionMonitor';
import {
  Badge,
  Column,
  createStyles,
  ListRow,
  Row,
  SPACE,
  Switch,
  Text,
  useIsCompact,
} from '../../ui';
import { formatDateTime } from '../shell/formatTime';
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

function Caption({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

function StatusCaptions({ status }: { readonly status: RegionStatus | null }): ReactNode {
  const { exitDelaySeconds } = useMonitoring();
  if (!status) return <Caption>This device already monitors {MAX_REGION_COUNT} regions</Caption>;
  return (
    <>
      {status.lastEventAt === null ? (
        <Caption>No events yet</Caption>
      ) : (
        // Two texts, so that a narrow row wraps before the date instead of inside it.
        <Row accessible wrap gap="none">
          <Caption>{'Last event\u00A0'}</Caption>
          <Caption>{formatDateTime(status.lastEventAt)}</Caption>
        </Row>
      )}
      {status.state === 'inside' && (
        <Caption>Exit takes {exitDelaySeconds} s or more of silence</Caption>
      )}
    </>
  );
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
  const Container = isCompact ? Column : Row;
  const styles = useStyles();
  const status = monitoring.getStatus(region.id);
  const badge = STATE_BADGES[status?.state ?? 'unmonitored'];
  const uuidPrefix = getUuidPrefix(region.proximityUuid);
  const group = library.groups.find(({ proximityUuid }) => proximityUuid === region.proximityUuid);
  const title = group?.name ?? `Region ${uuidPrefix}`;
  const regionName = `${title}, ${describeMajorMinor(region)}`;

  return (
    <View style={selected && styles.selected}>
      <ListRow
        title={title}
        accessibilityLabel={`${regionName}, ${badge.label}`}
        badges={<Badge {...badge} />}
        selected={selected}
        onPress={onPress}
      >
        <Text variant="monoCaption" color="textSecondary">
          {uuidPrefix} · {describeMajorMinor(region)}
        </Text>
      </ListRow>
      <Container style={styles.details}>
        <Column gap="none" fill={!isCompact}>
          <StatusCaptions status={status} />
        </Column>
        <Container gap="none">
          {NOTIFICATION_SWITCHES.map(({ field, caption }) => (
            <Row key={field}>
              <Switch
                caption={isCompact ? undefined : caption}
                label={`${caption} notification for ${regionName}`}
                value={region[field]}
                onValueChange={(isEnabled) =>
                  runCommand(() => monitoring.setNotification(region.id, field, isEnabled))
                }
              />
              {isCompact && (
                <Text variant="caption" aria-hidden>
                  {caption}
                </Text>
              )}
            </Row>
          ))}
        </Container>
      </Container>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  selected: { backgroundColor: colors.accentSurface },
  details: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingBottom: SPACE.sm },
}));
