import type { LucideIcon } from 'lucide-react-native';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Column,
  createStyles,
  Display,
  Icon,
  Row,
  ScrollArea,
  SPACE,
  Text,
  Touchable,
} from '../../src/ui';
import { useLab } from '../client/LabProvider';
import type { DeviceState } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import { NotificationList } from './Notifications';

interface LauncherIconProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
}

function LauncherIcon({ label, icon, onPress }: LauncherIconProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.launcher}>
      <View style={styles.tile}>
        <Icon icon={icon} size={30} color="accent" />
      </View>
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

export function HomeScreen({ device }: { readonly device: DeviceState }): ReactNode {
  const styles = useStyles();
  const { server } = useLab();
  const { name, kind, notifications } = device;
  return (
    <Display graticule={false} style={styles.screen}>
      <Column align="center" style={styles.header}>
        <Text variant="title" headingLevel={1} style={styles.centered}>
          In the background
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {DEVICE_PROFILES[kind].capabilities.runsInBackground
            ? 'A desktop keeps broadcasting and scanning.'
            : 'A broadcast stops and a scan pauses. Region monitoring continues.'}
        </Text>
      </Column>
      <Column fill>
        <ScrollArea>
          <NotificationList name={name} notifications={notifications} />
        </ScrollArea>
      </Column>
      <Row justify="center" wrap>
        <LauncherIcon
          label="Open app"
          icon={Radio}
          onPress={() => void server.updateSettings(name, { screen: 'app' })}
        />
        <LauncherIcon
          label="System settings"
          icon={Settings}
          onPress={() => void server.updateSettings(name, { screen: 'settings' })}
        />
      </Row>
    </Display>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, gap: SPACE.lg, borderRadius: 0, borderWidth: 0 },
  header: { paddingTop: SPACE.xxl * 2, paddingHorizontal: SPACE.xl },
  centered: { textAlign: 'center' },
  launcher: {
    minWidth: 124,
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: 12,
  },
  tile: {
    padding: SPACE.md + 2,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.accentSurface,
  },
}));
