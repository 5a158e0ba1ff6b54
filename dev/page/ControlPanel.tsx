import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Panel, Row, Section, SPACE, SwitchRow, Text } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import { DEVICE_KINDS, DEVICE_PROFILES } from '../system/deviceKinds';
import { AirSources } from './AirSources';
import { DeviceControls } from './DeviceControls';
import { DEVICE_APPEARANCES } from './deviceAppearances';
import { DeviceHeader } from './DeviceHeader';
import { FirstRunHint } from './FirstRunHint';
import { FloorPlan } from './FloorPlan';
import { Inbox } from './Inbox';

const LabHeader = observer(function LabHeader(): ReactNode {
  const { state, server } = useLab();
  const devices = state.devices.filter(({ host }) => host === 'lab-page');
  return (
    <Row justify="space-between" wrap>
      <Column gap="none">
        <Text variant="legend" color="textSecondary">
          Ble Beacon Simulator
        </Text>
        <Text variant="title" headingLevel={1}>
          Lab
        </Text>
      </Column>
      <Button
        label="Load demo"
        icon={Play}
        variant="primary"
        disabled={devices.length === 0 || devices.some(({ isAppRunning }) => !isAppRunning)}
        onPress={() => void server.loadDemo()}
      />
    </Row>
  );
});

const NoiseSwitch = observer(function NoiseSwitch(): ReactNode {
  const { state, server } = useLab();
  return (
    <Panel>
      <SwitchRow
        label="Noise and packet loss"
        value={state.isNoisy}
        onValueChange={(isNoisy) => void server.setNoisy(isNoisy)}
      />
    </Panel>
  );
});

function AddDeviceButtons(): ReactNode {
  const { server } = useLab();
  return (
    <Row gap="xs" wrap>
      {DEVICE_KINDS.map((kind) => (
        <Button
          key={kind}
          label={DEVICE_PROFILES[kind].label}
          accessibilityLabel={`${DEVICE_PROFILES[kind].label}, add device`}
          icon={DEVICE_APPEARANCES[kind].icon}
          onPress={() => void server.addDevice(kind)}
          style={styles.compactButton}
          grow
        />
      ))}
    </Row>
  );
}

/** The controls of the devices whose apps run in other windows and in terminals. */
const ExternalDevices = observer(function ExternalDevices(): ReactNode {
  const devices = useLab().state.devices.filter(({ host }) => host !== 'lab-page');
  if (devices.length === 0) return null;
  return (
    <Section title="In other windows">
      <Panel>
        {devices.map((device) => (
          <Column
            key={device.name}
            role="region"
            aria-label={device.name}
            gap="none"
            style={styles.device}
          >
            <DeviceHeader device={device} />
            <DeviceControls device={device} />
          </Column>
        ))}
      </Panel>
    </Section>
  );
});

export function ControlPanel(): ReactNode {
  return (
    <Column gap="lg" style={styles.content}>
      <LabHeader />
      <FirstRunHint />
      <Inbox />
      <Column>
        <FloorPlan />
        <NoiseSwitch />
      </Column>
      <Section title="Add to the air">
        <AddDeviceButtons />
        <AirSources />
      </Section>
      <ExternalDevices />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  compactButton: { gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  device: { padding: SPACE.xs },
});
