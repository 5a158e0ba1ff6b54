import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { hasSignal } from '../../../core/beacon/distance';
import { formatPair, getUuidPrefix } from '../../../core/beacon/identity';
import type { BeaconReading } from '../../../core/scan/BeaconReading';
import {
  formatDistance,
  getReadingStatus,
  STATUS_LABELS,
} from '../../../core/scan/describeReading';
import type { ListedBeacon, ScanSession } from '../../../core/scan/ScanSession';
import {
  createStyles,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  SPACE,
  Text,
  Touchable,
  useIsCompact,
} from '../../../ui';
import { useServices } from '../../shell/useServices';
import { getBeaconHref } from '../beaconRoute';
import { formatRssi, formatSeenTime, NO_VALUE } from '../readingText';
import { getStatusColor, STATUS_ICONS } from '../statusAppearance';
import { useSaveBeacon } from '../useSaveBeacon';

function getAccessibleName(reading: BeaconReading, name: string, isLive: boolean): string {
  const parts = [
    formatPair(reading),
    STATUS_LABELS[getReadingStatus(reading)],
    reading.distanceM !== null && formatDistance(reading.distanceM),
    hasSignal(reading.rssi) && formatRssi(reading.rssi),
    name,
    `last seen ${formatSeenTime(reading.lastSeenAt)}`,
    !isLive && 'not live',
  ];
  return parts.filter(Boolean).join(', ');
}

/** Memoized, so that a new reading does not render it again. */
const SaveButton = memo(function SaveButton({ beacon }: { beacon: ListedBeacon }): ReactNode {
  const saveBeacon = useSaveBeacon();
  return (
    <IconButton
      label={`Save major ${beacon.major} minor ${beacon.minor}`}
      icon={BookmarkPlus}
      color="textSecondary"
      onPress={() => saveBeacon(beacon)}
    />
  );
});

interface Props {
  readonly session: ScanSession;
  readonly beacon: ListedBeacon;
  readonly isSelected: boolean;
}

export const ReadingRow = observer(function ReadingRow(props: Props): ReactNode {
  const { session, beacon, isSelected } = props;
  const { savedBeacons } = useServices();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const reading = session.getReading(beacon);
  if (!reading) return null;

  const label = savedBeacons.findLabel(beacon);
  const name = label ?? getUuidPrefix(beacon.uuid);
  const isLive = session.stoppedAt === null;
  const status = getReadingStatus(reading);
  const statusColor = getStatusColor(status, isLive);
  const valueColor = isLive && !reading.stale ? 'text' : 'textSecondary';
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        accessibilityLabel={getAccessibleName(reading, name, isLive)}
        {...(isSelected && { 'aria-current': true })}
        feedback={isSelected ? 'fade' : 'highlight'}
        onPress={() => router.navigate(getBeaconHref('/scan/reading', beacon))}
        style={isCompact ? styles.stackedContent : styles.content}
      >
        <View style={!isCompact && styles.identity}>
          <Text variant="monoStrong" color={valueColor}>
            {`${formatPair(beacon)} `}
            <Text
              variant={label ? 'bodyStrong' : 'monoCaption'}
              color={label ? valueColor : 'textSecondary'}
            >
              {name}
            </Text>
          </Text>
          <View style={styles.status}>
            <Icon icon={STATUS_ICONS[status]} size={14} color={statusColor} />
            <Text variant="captionStrong" color={statusColor}>
              {STATUS_LABELS[status]}
              <Text variant="monoCaption" color="textSecondary">
                {` ${formatSeenTime(reading.lastSeenAt)}`}
              </Text>
            </Text>
          </View>
        </View>
        <View style={!isCompact && styles.values}>
          <Text variant="monoStrong" color={valueColor}>
            {reading.distanceM === null ? NO_VALUE : formatDistance(reading.distanceM)}
          </Text>
          <Text variant="monoCaption" color="textSecondary">
            {formatRssi(reading.rssi)}
          </Text>
        </View>
      </Touchable>
      <View style={[styles.accessory, label !== undefined && styles.decoration]}>
        {label ? <Icon icon={ChevronRight} size={18} /> : <SaveButton beacon={beacon} />}
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => {
  const padding = { paddingLeft: SPACE.lg, paddingRight: MIN_TARGET_SIZE, paddingVertical: 10 };
  return {
    row: { justifyContent: 'center' },
    selected: { backgroundColor: colors.accentSurface },
    content: { ...padding, flexDirection: 'row', gap: SPACE.sm },
    stackedContent: padding,
    identity: { flex: 1 },
    status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    values: { alignItems: 'flex-end', justifyContent: 'space-between' },
    accessory: { position: 'absolute', right: 0, width: MIN_TARGET_SIZE, alignItems: 'center' },
    decoration: { pointerEvents: 'none' },
  };
});
