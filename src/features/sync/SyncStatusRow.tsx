import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getSyncStatus } from '../../core/sync/getSyncStatus';
import type { SyncLoop } from '../../core/sync/SyncLoop';
import { Button, Column, Icon, Row, SPACE, Text, useAnnouncement, useFontScale } from '../../ui';
import { formatDate, formatDateTime, formatTimeOfDay } from '../shell/formatTime';
import { useServices } from '../shell/useServices';

const APPEARANCES = {
  synced: { icon: CircleCheck, color: 'accent', isProblem: false },
  syncing: { icon: RefreshCw, color: 'textSecondary', isProblem: false },
  offline: { icon: CloudOff, color: 'warning', isProblem: true },
  failed: { icon: CircleAlert, color: 'danger', isProblem: true },
  rejected: { icon: TriangleAlert, color: 'warning', isProblem: true },
} as const;

/** Below this width for the status, the button moves to a line of its own. */
const MIN_STATUS_WIDTH = 190;

function describeLastSync(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  const isToday = formatDate(lastSyncedAt) === formatDate(now);
  return `Last synced ${isToday ? formatTimeOfDay(lastSyncedAt) : formatDateTime(lastSyncedAt)}`;
}

export const SyncStatusRow = observer(function SyncStatusRow({
  loop,
}: {
  readonly loop: SyncLoop;
}): ReactNode {
  const { replica, clock } = useServices();
  const fontScale = useFontScale();
  const { kind, title, detail } = getSyncStatus(loop, replica.outbox);
  const { icon, color, isProblem } = APPEARANCES[kind];
  // The row stays mounted behind other tabs, where announcing every routine sync would be noise.
  useAnnouncement(isProblem ? title : null);

  return (
    <Row wrap gap="md" style={styles.row}>
      <Row gap="md" style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
        <Icon icon={icon} color={color} />
        <Column gap="none" fill>
          <Text variant="bodyStrong" role="status">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {describeLastSync(replica.lastSyncedAt, clock.getEpochMs())}
          </Text>
        </Column>
      </Row>
      <Button label="Sync now" busy={loop.isSyncing} onPress={() => loop.syncNow()} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  status: { flexGrow: 1, flexShrink: 1 },
});
