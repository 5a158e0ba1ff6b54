import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, MIN_TARGET_SIZE, Row, SPACE, Text, useConfirm } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import { eraseDeviceStorage } from '../device/deviceStorage';
import type { DeviceState } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import { DEVICE_APPEARANCES } from './deviceAppearances';
import { LinkDialog } from './LinkDialog';

export function DeviceHeader({ device }: { readonly device: DeviceState }): ReactNode {
  const { name, kind, host, isAppRunning } = device;
  const { server } = useLab();
  const confirm = useConfirm();
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);

  async function removeDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'Its groups, regions, scenarios and log are erased.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    await server.removeStation(name);
    await eraseDeviceStorage(name);
  }

  return (
    <Row gap="none" style={styles.header}>
      <Row fill>
        <Icon icon={DEVICE_APPEARANCES[kind].icon} size={18} />
        <Text variant="bodyStrong" headingLevel={host === 'lab-page' ? 2 : 3}>
          {name}
        </Text>
      </Row>
      {DEVICE_PROFILES[kind].isMobile && (
        <IconButton
          label={`Open a link on ${name}`}
          icon={Link}
          disabled={!isAppRunning}
          color="textSecondary"
          onPress={() => setIsLinkDialogOpen(true)}
        />
      )}
      {host === 'lab-page' && (
        <IconButton
          label={`Remove ${name}`}
          icon={X}
          color="textSecondary"
          onPress={() => void removeDevice()}
        />
      )}
      <LinkDialog
        name={name}
        visible={isLinkDialogOpen}
        onClose={() => setIsLinkDialogOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TARGET_SIZE, paddingLeft: SPACE.md } });
