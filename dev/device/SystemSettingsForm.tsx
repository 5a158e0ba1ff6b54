import type { ReactNode } from 'react';

import { Column, Panel, Section, SegmentedControl, SwitchRow } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import type { DeviceState } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import type { DeviceSettings } from '../system/deviceSettings';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'denied', label: 'Denied' },
  { value: 'granted', label: 'Allowed' },
] as const;

const LOCATION_OPTIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'denied', label: 'Never' },
  { value: 'when-in-use', label: 'While open' },
  { value: 'always', label: 'Always' },
] as const;

const SWITCHES = [
  { field: 'isBluetoothOn', label: 'Bluetooth', isMobileOnly: false },
  { field: 'isLocationServiceOn', label: 'Location services', isMobileOnly: true },
  { field: 'isLocationPrecise', label: 'Precise location', isMobileOnly: true },
  { field: 'canAdvertise', label: 'Chip can broadcast', isMobileOnly: false },
] as const;

/** The permissions and switches that decide what the app's radio can do. */
export function SystemSettingsForm({ device }: { readonly device: DeviceState }): ReactNode {
  const { server } = useLab();
  const { name, kind, settings } = device;
  const { isMobile } = DEVICE_PROFILES[kind];
  const updateSettings = (change: Partial<DeviceSettings>): void =>
    void server.updateSettings(name, change);

  return (
    <Column gap="lg">
      <Section title="Bluetooth access">
        <SegmentedControl
          label="Bluetooth access"
          options={PERMISSION_OPTIONS}
          value={settings.bluetoothPermission}
          onValueChange={(bluetoothPermission) => updateSettings({ bluetoothPermission })}
        />
      </Section>
      {isMobile && (
        <>
          <Section title="Location access">
            <SegmentedControl
              label="Location access"
              options={LOCATION_OPTIONS}
              value={settings.locationPermission}
              onValueChange={(locationPermission) => updateSettings({ locationPermission })}
            />
          </Section>
          <Section title="Notifications">
            <SegmentedControl
              label="Notifications"
              options={PERMISSION_OPTIONS}
              value={settings.notificationPermission}
              onValueChange={(notificationPermission) => updateSettings({ notificationPermission })}
            />
          </Section>
        </>
      )}
      <Section title="Device">
        <Panel>
          {SWITCHES.filter(({ isMobileOnly }) => isMobile || !isMobileOnly).map(
            ({ field, label }) => (
              <SwitchRow
                key={field}
                label={label}
                value={settings[field]}
                onValueChange={(value) => updateSettings({ [field]: value })}
              />
            ),
          )}
        </Panel>
      </Section>
    </Column>
  );
}
