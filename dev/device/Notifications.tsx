import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RegionEvent } from '../../src/core/monitoring/RegionMonitor';
import { systemClock } from '../../src/platform/systemClock';
import { ListRow, Panel, RADIUS, SPACE, Text } from '../../src/ui';
import { useLab } from '../client/LabProvider';

const BANNER_DURATION_MS = 5_000;

interface ListProps {
  readonly name: string;
  readonly notifications: readonly RegionEvent[];
  readonly onTap?: () => void;
}

export function NotificationList({ name, notifications, onTap }: ListProps): ReactNode {
  const { server } = useLab();
  return (
    <View role="region" aria-label="Notifications" aria-live="polite">
      {notifications.length === 0 ? (
        <Text variant="caption" color="textSecondary" style={styles.empty}>
          No notifications
        </Text>
      ) : (
        <Panel>
          {notifications.map(({ id, type, message, at }) => (
            <ListRow
              key={id}
              icon={type === 'enter' ? LogIn : LogOut}
              title={message}
              subtitle={`Ble Beacon Simulator · ${new Date(at).toLocaleTimeString()}`}
              onPress={() => {
                void server.tapNotification(name, id);
                onTap?.();
              }}
            />
          ))}
        </Panel>
      )}
    </View>
  );
}

interface BannerProps {
  readonly name: string;
  readonly notification: RegionEvent;
}

/** Shows a new notification over the app for a few seconds. */
export function NotificationBanner({ name, notification }: BannerProps): ReactNode {
  const [remainingMs, setRemainingMs] = useState(
    () => notification.at + BANNER_DURATION_MS - systemClock.getEpochMs(),
  );
  useEffect(() => systemClock.setTimeout(() => setRemainingMs(0), remainingMs), [remainingMs]);

  if (remainingMs <= 0) return null;
  return (
    <View role="alert" style={styles.banner}>
      <NotificationList name={name} notifications={[notification]} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { textAlign: 'center', padding: SPACE.lg },
  banner: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    width: '96%',
    maxWidth: 420,
    borderRadius: RADIUS,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.35)',
  },
});
