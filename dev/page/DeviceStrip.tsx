import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column, createStyles, EmptyState, Row, SPACE } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import type { DeviceState } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import { DeviceControls } from './DeviceControls';
import { DeviceFrame, getFrameWidth } from './DeviceFrame';
import { DeviceHeader } from './DeviceHeader';
import { PairedWatch } from './PairedWatch';

function DeviceColumn({ device }: { readonly device: DeviceState }): ReactNode {
  const styles = useStyles();
  const { name, kind } = device;
  return (
    <Row role="region" aria-label={name} gap="lg" style={styles.device}>
      <Column gap="xs" style={[styles.column, { width: getFrameWidth(kind) }]}>
        <DeviceHeader device={device} />
        <DeviceFrame name={name} kind={kind} />
        <DeviceControls device={device} />
      </Column>
      {DEVICE_PROFILES[kind].hasWatch && <PairedWatch name={name} />}
    </Row>
  );
}

/** The devices whose apps run in this page, side by side. */
export const DeviceStrip = observer(function DeviceStrip(): ReactNode {
  const styles = useStyles();
  const devices = useLab().state.devices.filter(({ host }) => host === 'lab-page');
  const scrollView = useRef<ScrollView>(null);
  const previousCount = useRef(devices.length);

  useEffect(() => {
    if (devices.length > previousCount.current)
      scrollView.current?.scrollToEnd({ animated: false });
    previousCount.current = devices.length;
  }, [devices.length]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {devices.map((device) => (
        <DeviceColumn key={device.name} device={device} />
      ))}
      {devices.length === 0 && (
        <EmptyState
          icon={Smartphone}
          title="No devices on this page"
          description="Choose a kind under “Add to the air”. It starts as a fresh install."
        />
      )}
    </ScrollView>
  );
});

const useStyles = createStyles((colors) => ({
  strip: { backgroundColor: colors.panel },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  device: { height: '100%', maxHeight: 960 },
  column: { height: '100%' },
}));
