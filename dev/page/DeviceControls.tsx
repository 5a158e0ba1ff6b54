import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Dialog, Icon, RADIUS, Row, SPACE, Switch, Text, Touchable } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import { NotificationList } from '../device/Notifications';
import { SystemSettingsForm } from '../device/SystemSettingsForm';
import type { DeviceState } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import type { DeviceSettings } from '../system/deviceSettings';

interface DialogButtonProps {
  readonly caption: string;
  readonly deviceName: string;
  readonly icon: LucideIcon;
  readonly count?: number;
  readonly renderContent: (closeDialog: () => void) => ReactNode;
}

/** A captioned icon, shaped like the switches beside it, that opens a dialog. */
function DialogButton({
  caption,
  deviceName,
  icon,
  count = 0,
  renderContent,
}: DialogButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const title = `${caption} of ${deviceName}`;
  return (
    <>
      <Touchable
        accessibilityLabel={count > 0 ? `${count} ${title}` : title}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Row gap="xs" style={styles.icon}>
          <Icon icon={icon} color={count > 0 ? 'accent' : 'text'} />
          {count > 0 && (
            <Text variant="monoStrong" color="accent">
              {count}
            </Text>
          )}
        </Row>
        <Text variant="tab" color="textSecondary">
          {caption}
        </Text>
      </Touchable>
      <Dialog
        visible={isOpen}
        title={title}
        onClose={closeDialog}
        actions={<Button label="Done" onPress={closeDialog} />}
      >
        {renderContent(closeDialog)}
      </Dialog>
    </>
  );
}

/** What a user changes outside the app. */
export function DeviceControls({ device }: { readonly device: DeviceState }): ReactNode {
  const { name, kind, host, settings, notifications } = device;
  const { server } = useLab();
  const updateSettings = (change: Partial<DeviceSettings>): void =>
    void server.updateSettings(name, change);

  return (
    <Row gap="xs" justify="center" wrap>
      <Switch
        label={`Bluetooth, ${name}`}
        caption="Bluetooth"
        value={settings.isBluetoothOn}
        onValueChange={(isBluetoothOn) => updateSettings({ isBluetoothOn })}
      />
      {host !== 'terminal' && (
        <>
          <Switch
            label={`Background, ${name}`}
            caption="Background"
            value={settings.screen !== 'app'}
            onValueChange={(isBackground) =>
              updateSettings({ screen: isBackground ? 'home' : 'app' })
            }
          />
          <Switch
            label={`Offline, ${name}`}
            caption="Offline"
            value={!settings.isOnline}
            onValueChange={(isOffline) => updateSettings({ isOnline: !isOffline })}
          />
        </>
      )}
      <Row gap="xs">
        <DialogButton
          caption="Permissions"
          deviceName={name}
          icon={Shield}
          renderContent={() => <SystemSettingsForm device={device} />}
        />
        {DEVICE_PROFILES[kind].isMobile && (
          <DialogButton
            caption="Notifications"
            deviceName={name}
            icon={Bell}
            count={notifications.length}
            renderContent={(closeDialog) => (
              <NotificationList name={name} notifications={notifications} onTap={closeDialog} />
            )}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 2, padding: SPACE.xs + 2, borderRadius: RADIUS },
  icon: { minHeight: 28 },
});
